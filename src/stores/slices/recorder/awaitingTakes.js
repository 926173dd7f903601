import {FILE_NAME_SOURCE} from '../../../domain/records';
import {removeWavExtension} from '../../../domain/wavFileName';
import {selectTakesByDayId} from '../takes/selectors';
import {selectIsMadeDuringConnection} from './selectors';

function describesAnotherFile(take, recording) {
  if (take.fileName && take.fileNameSource !== FILE_NAME_SOURCE.predicted) {
    return (
      removeWavExtension(take.fileName) !==
      removeWavExtension(recording.fileName)
    );
  }
  return take.isStartTcTyped || Boolean(take.endTc);
}

/** The day's last takes that were logged by hand and can be the take of `recording`. */
function selectAwaitingTakes(state, dayId, recording) {
  const takes = selectTakesByDayId(state, dayId);
  const isAwaiting = take =>
    selectIsMadeDuringConnection(state, take) &&
    Date.parse(take.createdAt) >= state.recorder.missedAtMs &&
    !take.recordingId &&
    !describesAnotherFile(take, recording);
  return takes.slice(takes.findLastIndex(take => !isAwaiting(take)) + 1);
}

/**
 * Returns `{take, isAmbiguous}` for the last of `newRecordingCount` recordings.
 * `take` is the one to fill, or undefined when the recording needs a new take.
 */
export function selectRecordingTarget(
  state,
  dayId,
  recording,
  {newRecordingCount, isRolling},
) {
  const takes = selectAwaitingTakes(state, dayId, recording);
  return {
    // With fewer takes than recordings, the newest take can belong to an earlier recording.
    take: takes.length >= newRecordingCount ? takes.at(-1) : undefined,
    // A take logged during a link loss can describe an ended recording or the next one.
    isAmbiguous:
      !isRolling &&
      takes.some(
        take => Date.parse(take.createdAt) > state.recorder.linkLostAtMs,
      ),
  };
}
