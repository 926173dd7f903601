import {listTrackDifferences} from '../../../domain/tracks';
import {EMPTY_LIST} from '../../emptyList';
import {selectCastById} from '../cast/selectors';

export const selectTrackTemplate = (state, projectId) =>
  state.trackTemplates[projectId] ?? EMPTY_LIST;

/** Returns `tracks` as the template would hold them: without removed cast members. */
export function selectTemplateCandidate(state, projectId, tracks) {
  const castById = selectCastById(state, projectId);
  return tracks.map(track =>
    castById[track.castMemberId]?.isRemoved
      ? {...track, castMemberId: null}
      : track,
  );
}

export const selectMatchesTemplate = (state, projectId, tracks) =>
  listTrackDifferences(
    selectTemplateCandidate(state, projectId, tracks),
    selectTrackTemplate(state, projectId),
  ).length === 0;

/** True when the take after `take` would revert a track edit that the user made on it. */
export const selectHasPendingTrackChange = (state, projectId, take) =>
  Boolean(take?.areTracksEdited) &&
  !selectMatchesTemplate(state, projectId, take.tracks);
