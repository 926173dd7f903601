import {useDispatch, useSelector, useStore} from 'react-redux';
import {MAX_TAKES_PER_DAY} from '../constants/limits';
import {formatNumber, formatTakeLabel} from '../domain/formats';
import {findLastSyncTake, getNextUnusedSlate} from '../domain/takeNumbering';
import {selectProjectById} from '../stores/slices/projects/selectors';
import {selectRollingTake} from '../stores/slices/recorder/selectors';
import {updateTake} from '../stores/slices/takes';
import {
  selectDaySummary,
  selectPrecedingTake,
  selectTakesByDayId,
} from '../stores/slices/takes/selectors';
import {logTake, relabelTake} from '../stores/slices/takes/thunks';
import {readStartTimecode} from '../stores/slices/timecode/thunks';
import {selectHasPendingTrackChange} from '../stores/slices/trackTemplates/selectors';
import {copyTracksToTemplate} from '../stores/slices/trackTemplates/thunks';
import useDisclosure from './useDisclosure';
import useToast from './useToast';

export const DAY_FULL_MESSAGE = `A day holds up to ${formatNumber(MAX_TAKES_PER_DAY)} takes. Add another day to carry on.`;

/**
 * The commands that add a take to `day`, or relabel the take that is being
 * recorded. `onTakeLogged` receives the take in both cases.
 */
export default function useTakeLogging(day, onTakeLogged) {
  const {id: dayId, projectId} = day;
  const store = useStore();
  const dispatch = useDispatch();
  const showToast = useToast();
  const {takeCount, nextLabel} = useSelector(state =>
    selectDaySummary(state, dayId),
  );
  const rollingLabel = useSelector(state => {
    const rollingTake = selectRollingTake(state, dayId);
    return rollingTake && formatTakeLabel(rollingTake);
  });
  // The subject is a request.
  const scenePrompt = useDisclosure();
  // The subject is `{request, editedTake}`.
  const trackPrompt = useDisclosure();

  /** Captures the moment of the tap, since a prompt can stay open for long. */
  function createRequest() {
    const state = store.getState();
    const {frameRate} = selectProjectById(state, projectId);
    const rollingTake = selectRollingTake(state, dayId);
    const otherTakes = selectTakesByDayId(state, dayId).filter(
      take => take !== rollingTake,
    );
    return {
      startTc: dispatch(readStartTimecode(frameRate)),
      rollingTake,
      otherTakes,
      // The next slate or scene follows the last of these.
      takes: rollingTake ? [...otherTakes, rollingTake] : otherTakes,
    };
  }

  function relabelRollingTake(rollingTake, setup) {
    const {id: takeId, scene, slate, take} = rollingTake;
    const label = dispatch(relabelTake(rollingTake, setup));
    showToast({
      message: `This take is now ${formatTakeLabel(label)}`,
      action: {
        label: 'Undo',
        onPress: () =>
          dispatch(updateTake({dayId, takeId, changes: {scene, slate, take}})),
      },
    });
    onTakeLogged(rollingTake);
  }

  function addTake({setup, startTc}) {
    const take = dispatch(logTake({dayId, setup, fields: {startTc}}));
    if (take) {
      onTakeLogged(take);
    } else {
      showToast({tone: 'error', message: DAY_FULL_MESSAGE});
    }
  }

  // The recorder can start or stop while a prompt is open.
  function submitRequest(request, {isTrackChangeDecided = false} = {}) {
    const state = store.getState();
    const rollingTake = request.rollingTake ?? selectRollingTake(state, dayId);
    const precedingTake = selectPrecedingTake(state, dayId);

    if (rollingTake && request.setup) {
      relabelRollingTake(rollingTake, request.setup);
    } else if (rollingTake) {
      // The recorder has logged the requested take in the meantime.
      onTakeLogged(rollingTake);
    } else if (
      !isTrackChangeDecided &&
      selectHasPendingTrackChange(state, projectId, precedingTake)
    ) {
      trackPrompt.openWith({request, editedTake: precedingTake});
    } else {
      addTake(request);
    }
  }

  function logNextSlate() {
    const request = createRequest();
    const {takes} = request;
    const setup = {
      scene: findLastSyncTake(takes).scene,
      slate: getNextUnusedSlate(takes),
    };
    submitRequest({...request, setup});
  }

  function submitAfterTrackPrompt() {
    submitRequest(trackPrompt.subject.request, {isTrackChangeDecided: true});
  }

  function keepEditedTracks() {
    dispatch(
      copyTracksToTemplate(projectId, trackPrompt.subject.editedTake.tracks),
    );
    submitAfterTrackPrompt();
  }

  return {
    hasTakes: takeCount > 0,
    rollingLabel,
    getRollingTake: () => selectRollingTake(store.getState(), dayId),
    nextLabel,
    scenePrompt,
    trackPrompt,
    logNextTake: () => submitRequest(createRequest()),
    logNextSlate,
    openScenePrompt: () => scenePrompt.openWith(createRequest()),
    logNextScene: setup => submitRequest({...scenePrompt.subject, setup}),
    keepEditedTracks,
    revertToTemplate: submitAfterTrackPrompt,
  };
}
