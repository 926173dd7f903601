import {useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import TrackChangeSheet from '../../components/feature/takes/TrackChangeSheet';
import {selectCurrentDay} from '../../stores/slices/days/selectors';
import {selectPrecedingTake} from '../../stores/slices/takes/selectors';
import {selectHasPendingTrackChange} from '../../stores/slices/trackTemplates/selectors';
import {
  copyTracksToTemplate,
  dismissTrackChange,
} from '../../stores/slices/trackTemplates/thunks';

/** Asks about the newest take's track change first, because an edit of the template supersedes it. */
export default function PendingChangePrompt({projectId}) {
  const store = useStore();
  const dispatch = useDispatch();
  const [take] = useState(() =>
    selectPrecedingTake(
      store.getState(),
      selectCurrentDay(store.getState())?.id,
    ),
  );
  const [isVisible, setIsVisible] = useState(() =>
    selectHasPendingTrackChange(store.getState(), projectId, take),
  );

  return (
    take && (
      <TrackChangeSheet
        isVisible={isVisible}
        projectId={projectId}
        take={take}
        onKeep={() => dispatch(copyTracksToTemplate(projectId, take.tracks))}
        onRevert={() => dispatch(dismissTrackChange())}
        onClose={() => setIsVisible(false)}
      />
    )
  );
}
