import {getUnexpiredManualClock} from '../../../domain/manualClock';
import {getTimecodeAt} from '../../../domain/runningTimecode';
import {selectSettings} from '../settings/selectors';

/** Returns the start timecode of a take logged now, valid at `frameRate`, or '' without a source. */
export const readStartTimecode =
  frameRate =>
  (_dispatch, getState, {masterLink, recorderLink}) => {
    const nowMs = Date.now();
    const {manualClock, isManualClockUsedForTakes} = selectSettings(getState());
    const anchor =
      recorderLink.getTimecodeAnchor() ??
      masterLink.getTimecodeAnchor() ??
      (isManualClockUsedForTakes
        ? getUnexpiredManualClock(manualClock, nowMs)
        : null);
    return anchor ? getTimecodeAt(anchor, nowMs, frameRate) : '';
  };
