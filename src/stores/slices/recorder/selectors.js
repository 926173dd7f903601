import {BLUETOOTH, TRANSPORT} from '../../../constants/recorder';
import {getRecordingId} from '../../../domain/recordings';
import {selectTakesByDayId} from '../takes/selectors';

export const selectLinkStatus = state => state.recorder.linkStatus;

export const selectNewestNotice = state =>
  Object.values(state.recorder.notices).at(-1);

/** Android's Bluetooth state does not include the permission. */
export const selectBluetoothState = state =>
  state.recorder.isPermissionDenied
    ? BLUETOOTH.denied
    : selectLinkStatus(state).bluetooth;

export const selectIsRecording = state =>
  selectLinkStatus(state).recorder?.transport === TRANSPORT.recording;

export function selectTakeOfRecording(state, dayId, recording) {
  const recordingId = getRecordingId(recording);
  return selectTakesByDayId(state, dayId).findLast(
    take => take.recordingId === recordingId,
  );
}

/** The day's take of the recording in progress, or undefined. */
export const selectRollingTake = (state, dayId) =>
  selectIsRecording(state)
    ? selectTakeOfRecording(
        state,
        dayId,
        selectLinkStatus(state).recorder.recording,
      )
    : undefined;

/** `take` can be undefined. A connection includes its automatic reconnects. */
export const selectIsMadeDuringConnection = (state, take) =>
  take !== undefined &&
  Date.parse(take.createdAt) >= selectLinkStatus(state).connectedAtMs;
