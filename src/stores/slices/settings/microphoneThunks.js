import {PERMISSION_STATUS} from '../../../services/permissions';
import {selectSettings} from './selectors';
import {updateSettings} from '.';

// The denial is persisted, because on Android only a request reports it.
const saveMicrophoneStatus = status => (dispatch, getState) => {
  const isMicrophoneDenied = status === PERMISSION_STATUS.denied;
  if (
    status !== PERMISSION_STATUS.unknown &&
    isMicrophoneDenied !== selectSettings(getState()).isMicrophoneDenied
  ) {
    dispatch(updateSettings({isMicrophoneDenied}));
  }
};

export const checkMicrophonePermission =
  () =>
  async (dispatch, _getState, {permissions}) => {
    const status = await permissions.checkPermission('microphone');
    dispatch(saveMicrophoneStatus(status));
  };

/** Resolves true when the permission is granted. */
export const requestMicrophonePermission =
  () =>
  async (dispatch, _getState, {permissions}) => {
    const status = await permissions.requestPermission('microphone');
    dispatch(saveMicrophoneStatus(status));
    return status === PERMISSION_STATUS.granted;
  };
