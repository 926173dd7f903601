import {TRANSPORT} from '../../../constants/recorder';
import {
  getEndTimecode,
  getRecordingTakeFields,
} from '../../../domain/recordings';
import {selectDayById} from '../days/selectors';
import {selectProjectById} from '../projects/selectors';
import {updateSettings} from '../settings';
import {selectSettings} from '../settings/selectors';
import {updateTake} from '../takes';
import {selectPrecedingTake} from '../takes/selectors';
import {logTake} from '../takes/thunks';
import {
  selectHasPendingTrackChange,
  selectTrackTemplate,
} from '../trackTemplates/selectors';
import {copyTracksToTemplate} from '../trackTemplates/thunks';
import {selectRecordingTarget} from './awaitingTakes';
import {ensureLogDay} from './logDay';
import {selectTakeOfRecording} from './selectors';
import {addMissedRecordings, NOTICE, setMissedAt, showNotice} from '.';

const MAX_SESSION_COUNT = 8;
const MISSED_RESULT = {dayId: null, isMissed: true};

const selectLastRecording = (state, sessionId) =>
  selectSettings(state).lastRecordings.find(
    entry => entry.sessionId === sessionId,
  );

const saveLastRecording = entry => (dispatch, getState) => {
  const otherEntries = selectSettings(getState()).lastRecordings.filter(
    ({sessionId}) => sessionId !== entry.sessionId,
  );
  const lastRecordings = [entry, ...otherEntries].slice(0, MAX_SESSION_COUNT);
  dispatch(updateSettings({lastRecordings}));
};

const selectFrameRateOfDay = (state, dayId) =>
  selectProjectById(state, selectDayById(state, dayId).projectId).frameRate;

const addRecordedTake =
  ({id: dayId, projectId}, recording) =>
  (dispatch, getState) => {
    const previousTake = selectPrecedingTake(getState(), dayId);
    if (selectHasPendingTrackChange(getState(), projectId, previousTake)) {
      dispatch(copyTracksToTemplate(projectId, previousTake.tracks));
    }
    const fields = getRecordingTakeFields(
      recording,
      selectTrackTemplate(getState(), projectId),
      selectFrameRateOfDay(getState(), dayId),
    );
    if (!dispatch(logTake({dayId, fields}))) {
      dispatch(showNotice({kind: NOTICE.dayFull}));
    }
  };

const fillTake =
  ({id: takeId, dayId, tracks}, recording) =>
  (dispatch, getState) => {
    const frameRate = selectFrameRateOfDay(getState(), dayId);
    const changes = getRecordingTakeFields(recording, tracks, frameRate);
    dispatch(updateTake({dayId, takeId, changes}));
  };

/** Returns `{dayId, isMissed}`. `dayId` is null when no day receives `recording`. */
const logRecordingStart = (recording, context) => (dispatch, getState) => {
  const day = dispatch(ensureLogDay());
  if (!day) {
    return {dayId: null, isMissed: false};
  }
  // The take exists if the app ended between the write of its row and that of `lastRecordings`.
  if (!selectTakeOfRecording(getState(), day.id, recording)) {
    const {take, isAmbiguous} = selectRecordingTarget(
      getState(),
      day.id,
      recording,
      context,
    );
    if (isAmbiguous) {
      return MISSED_RESULT;
    }
    dispatch(
      take ? fillTake(take, recording) : addRecordedTake(day, recording),
    );
  }
  return {dayId: day.id, isMissed: false};
};

const handleNewRecording =
  (recording, {isLoggable, ...context}) =>
  (dispatch, getState) => {
    const {isAutoLogEnabled} = selectSettings(getState());
    const {dayId, isMissed} =
      isAutoLogEnabled && isLoggable
        ? dispatch(logRecordingStart(recording, context))
        : MISSED_RESULT;
    const missedCount = context.newRecordingCount - (isMissed ? 0 : 1);

    const {sessionId, number} = recording;
    dispatch(saveLastRecording({sessionId, number, dayId, hasEnded: false}));
    if (isAutoLogEnabled && missedCount > 0) {
      dispatch(setMissedAt(Date.now()));
      dispatch(addMissedRecordings(missedCount));
    }
  };

const handleRecordingEnd = recording => (dispatch, getState) => {
  const lastRecording = selectLastRecording(getState(), recording.sessionId);
  if (lastRecording.hasEnded) {
    return;
  }
  const {dayId} = lastRecording;
  const take = selectTakeOfRecording(getState(), dayId, recording);
  if (take) {
    const endTc = getEndTimecode(
      recording,
      selectFrameRateOfDay(getState(), dayId),
    );
    dispatch(updateTake({dayId, takeId: take.id, changes: {endTc}}));
  }
  dispatch(saveLastRecording({...lastRecording, hasEnded: true}));
};

/**
 * Applies a state message to the take log, synchronously. A repeated message changes
 * nothing. A recording that had ended before the first connection is only counted as
 * missed, because its day is unknown.
 */
export const logRecorderState =
  ({transport, recording}, {isFirstState}) =>
  (dispatch, getState) => {
    const isRolling = transport === TRANSPORT.recording;
    const lastRecording = selectLastRecording(getState(), recording.sessionId);
    const newRecordingCount = recording.number - (lastRecording?.number ?? 0);
    if (recording.number === 0 || newRecordingCount < 0) {
      return;
    }
    if (newRecordingCount > 0) {
      const isLoggable =
        isRolling || (!isFirstState && newRecordingCount === 1);
      dispatch(
        handleNewRecording(recording, {
          newRecordingCount,
          isRolling,
          isLoggable,
        }),
      );
    }
    if (!isRolling) {
      dispatch(handleRecordingEnd(recording));
    }
  };
