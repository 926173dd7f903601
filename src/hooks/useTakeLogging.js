import {useDispatch, useSelector, useStore} from 'react-redux';
import {MAX_TAKES_PER_DAY} from '../constants/limits';
import {formatNumber} from '../domain/formats';
import {getNextUnusedSlate} from '../domain/takeNumbering';
import {
  selectDaySummary,
  selectNewestTake,
  selectTakesByDayId,
} from '../stores/slices/takes/selectors';
import {logTake} from '../stores/slices/takes/thunks';
import {selectHasPendingTrackChange} from '../stores/slices/trackTemplates/selectors';
import {copyTracksToTemplate} from '../stores/slices/trackTemplates/thunks';
import useDisclosure from './useDisclosure';
import useToast from './useToast';

export const DAY_FULL_MESSAGE = `A day holds up to ${formatNumber(MAX_TAKES_PER_DAY)} takes. Add another day to carry on.`;

/** The commands that add a take to `day`. `onTakeLogged` receives each new take. */
export default function useTakeLogging(day, onTakeLogged) {
  const store = useStore();
  const dispatch = useDispatch();
  const showToast = useToast();
  const {takeCount, nextLabel} = useSelector(state =>
    selectDaySummary(state, day.id),
  );
  // The subject is `{request, editedTake}`.
  const trackPrompt = useDisclosure();

  function completeRequest(request) {
    const take = dispatch(logTake(request));
    if (take) {
      onTakeLogged(take);
    } else {
      showToast({tone: 'error', message: DAY_FULL_MESSAGE});
    }
  }

  function logSetup(setup) {
    const request = {dayId: day.id, setup};
    const newestTake = selectNewestTake(store.getState(), day.id);
    if (
      selectHasPendingTrackChange(store.getState(), day.projectId, newestTake)
    ) {
      trackPrompt.openWith({request, editedTake: newestTake});
    } else {
      completeRequest(request);
    }
  }

  function logNextSlate() {
    const takes = selectTakesByDayId(store.getState(), day.id);
    logSetup({scene: nextLabel.scene, slate: getNextUnusedSlate(takes)});
  }

  function keepEditedTracks() {
    dispatch(
      copyTracksToTemplate(
        day.projectId,
        trackPrompt.subject.editedTake.tracks,
      ),
    );
    completeRequest(trackPrompt.subject.request);
  }

  return {
    hasTakes: takeCount > 0,
    nextLabel,
    trackPrompt,
    logNextTake: () => logSetup(undefined),
    logNextSlate,
    logSetup,
    keepEditedTracks,
    revertToTemplate: () => completeRequest(trackPrompt.subject.request),
  };
}
