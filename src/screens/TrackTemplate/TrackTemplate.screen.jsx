import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import BottomActions from '../../components/common/BottomActions';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import StackScreen from '../../components/common/StackScreen';
import TrackList from '../../components/feature/tracks/TrackList';
import {MAX_TRACK_COUNT} from '../../constants/limits';
import {addTrack} from '../../domain/tracks';
import {selectActiveProject} from '../../stores/slices/projects/selectors';
import {selectTrackTemplate} from '../../stores/slices/trackTemplates/selectors';
import {editTrackTemplate} from '../../stores/slices/trackTemplates/thunks';
import PendingChangePrompt from './PendingChangePrompt';

export default function TrackTemplateScreen() {
  const dispatch = useDispatch();
  const projectId = useSelector(selectActiveProject).id;
  const tracks = useSelector(state => selectTrackTemplate(state, projectId));
  const [isRemoving, setIsRemoving] = useState(false);
  const hasTracks = tracks.length > 0;
  const isFull = tracks.length === MAX_TRACK_COUNT;

  const saveTracks = nextTracks =>
    dispatch(editTrackTemplate(projectId, nextTracks));

  function appendTrack() {
    setIsRemoving(false);
    saveTracks(addTrack(tracks));
  }

  return (
    <StackScreen
      title="Tracks"
      headerActions={
        hasTracks && (
          <Button
            label={isRemoving ? 'Done' : 'Remove'}
            variant="link"
            onPress={() => setIsRemoving(!isRemoving)}
          />
        )
      }>
      {hasTracks ? (
        <ScrollContent>
          <Section
            title={`${tracks.length} of ${MAX_TRACK_COUNT} tracks`}
            footnote="New takes start with these tracks. Takes already logged keep their own.">
            <TrackList
              projectId={projectId}
              tracks={tracks}
              scopeLabel="next takes"
              isRemoving={isRemoving}
              onChange={saveTracks}
            />
          </Section>
        </ScrollContent>
      ) : (
        <EmptyState
          icon="tune-vertical"
          title="No tracks"
          message="Add the tracks of your recorder, and every new take starts with them."
        />
      )}
      {!isFull && (
        <BottomActions>
          <Button
            label="Add track"
            icon="plus"
            variant="primary"
            onPress={appendTrack}
          />
        </BottomActions>
      )}
      <PendingChangePrompt projectId={projectId} />
    </StackScreen>
  );
}
