import {useSelector} from 'react-redux';
import {getCastPrimaryName} from '../domain/cast';
import {selectActiveProject} from '../stores/slices/projects/selectors';
import {selectTrackTemplate} from '../stores/slices/trackTemplates/selectors';
import useCast from './useCast';

/** Returns `{index, name, castName, isArmed}` for each track of `recorder`, named by the project's template. */
export default function useRecorderTracks({trackCount, armedTracks}) {
  const project = useSelector(selectActiveProject);
  const template = useSelector(state => selectTrackTemplate(state, project.id));
  const {castById} = useCast(project.id);

  return Array.from({length: trackCount}, (_, position) => {
    const index = position + 1;
    const track = template.find(candidate => candidate.index === index);
    const castMember = castById.get(track?.castMemberId);
    return {
      index,
      name: track?.name || `Track ${index}`,
      castName: castMember ? getCastPrimaryName(castMember) : '',
      isArmed: armedTracks.includes(index),
    };
  });
}
