import {CONNECTION} from '../../../constants/recorder';
import {updateSettings} from '../settings';
import {selectSettings} from '../settings/selectors';
import {logRecorderState} from './autoLog';
import {selectLinkStatus} from './selectors';
import {
  dismissNotice,
  NOTICE,
  setLinkLostAt,
  setLinkStatus,
  setMissedAt,
  showNotice,
} from '.';

/** `kind` is the NOTICE that gives the reason. */
export const warnOfMissedRecordings = kind => (dispatch, getState) => {
  if (selectSettings(getState()).isAutoLogEnabled) {
    dispatch(showNotice({kind}));
  }
};

/** Stores a status of the recorder link, and logs the takes that follow from it. */
export const applyLinkStatus = status => (dispatch, getState) => {
  const previousStatus = selectLinkStatus(getState());
  const previousSessionId = getState().recorder.sessionId;
  const {bridge, recorder} = status;
  dispatch(setLinkStatus(status));
  if (
    previousStatus.connection === CONNECTION.connected &&
    status.connection !== CONNECTION.connected
  ) {
    dispatch(setLinkLostAt(Date.now()));
  }
  if (
    previousStatus.connection === CONNECTION.reconnecting &&
    status.connection === CONNECTION.lost
  ) {
    dispatch(warnOfMissedRecordings(NOTICE.linkLost));
  }
  if (!recorder || recorder === previousStatus.recorder) {
    return;
  }

  const isFirstState = previousStatus.connectedAtMs === null;
  if (isFirstState) {
    dispatch(updateSettings({lastBridge: bridge}));
  } else if (recorder.recording.sessionId !== previousSessionId) {
    dispatch(setMissedAt(Date.now()));
    dispatch(warnOfMissedRecordings(NOTICE.bridgeRestarted));
  }
  // The bridge's count of recordings now tells what was missed.
  dispatch(dismissNotice(NOTICE.linkLost));
  dispatch(logRecorderState(recorder, {isFirstState}));
};
