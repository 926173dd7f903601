import {TRANSPORT} from '../../../constants/recorder';
import {
  getEndTimecode,
  getRecordingTakeFields,
} from '../../../domain/recordings';
import {FILE_NAME_SOURCE} from '../../../domain/records';
import {selectDayById} from '../days/selectors';
import {selectProjectById} from '../projects/selectors';
import {updateSettings} from '../settings';
import {selectSettings} from '../settings/selectors';
import {updateTake} from '../takes';
import {selectNewestTake} from '../takes/selectors';
import {logTake} from '../takes/thunks';
import {
  selectHasPendingTrackChange,
  selectTrackTemplate,
} from '../trackTemplates/selectors';
import {copyTracksToTemplate} from '../trackTemplates/thunks';
import {ensureLogDay} from './logDay';
import {selectIsMadeDuringConnection, selectTakeOfRecording} from './selectors';
import {addMissedRecordings, NOTICE, setMissedAt, showNotice} from '.';

const MAX_SESSION_COUNT = 8;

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

// A take with a typed or imported file name, or from before a missed recording, describes another file.
const selectIsAwaitingRecording = (state, take) =>
  selectIsMadeDuringConnection(state, take) &&
  Date.parse(take.createdAt) >= state.recorder.missedAtMs &&
  !take.recordingId &&
  !take.endTc &&
  take.fileNameSource === FILE_NAME_SOURCE.predicted;

const addRecordedTake =
  ({id: dayId, projectId}, recording) =>
  (dispatch, getState) => {
    const previousTake = selectNewestTake(getState(), dayId);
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

/** Returns the id of the day that receives `recording`, or null. */
const logRecordingStart =
  (recording, {canFillNewestTake}) =>
  (dispatch, getState) => {
    const day = dispatch(ensureLogDay());
    if (!day) {
      return null;
    }
    // The take exists if the app ended between the write of its row and that of `lastRecordings`.
    if (!selectTakeOfRecording(getState(), day.id, recording)) {
      const newestTake = selectNewestTake(getState(), day.id);
      dispatch(
        canFillNewestTake && selectIsAwaitingRecording(getState(), newestTake)
          ? fillTake(newestTake, recording)
          : addRecordedTake(day, recording),
      );
    }
    return day.id;
  };

const handleNewRecording =
  (recording, {newRecordingCount, isLoggable}) =>
  (dispatch, getState) => {
    const {isAutoLogEnabled} = selectSettings(getState());
    const missedCount = isLoggable ? newRecordingCount - 1 : newRecordingCount;
    // After a missed recording, a take that was added by hand can belong to that one.
    const canFillNewestTake = missedCount === 0;
    const dayId =
      isAutoLogEnabled && isLoggable
        ? dispatch(logRecordingStart(recording, {canFillNewestTake}))
        : null;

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
      dispatch(handleNewRecording(recording, {newRecordingCount, isLoggable}));
    }
    if (!isRolling) {
      dispatch(handleRecordingEnd(recording));
    }
  };
