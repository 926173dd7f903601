import {CONNECTION} from '../../../constants/recorder';
import {PERMISSION_STATUS} from '../../../services/permissions';
import {updateSettings} from '../settings';
import {selectSettings} from '../settings/selectors';
import {selectLinkStatus} from './selectors';
import {setPermissionDenied} from '.';

export const scanForBridges =
  () =>
  async (dispatch, _getState, {permissions, recorderLink}) => {
    const permission = await permissions.requestPermission('bluetooth');
    const isDenied = permission === PERMISSION_STATUS.denied;
    dispatch(setPermissionDenied(isDenied));
    if (!isDenied) {
      recorderLink.scan();
    }
  };

/** Checks the permission, without a prompt, and connects to the last bridge if the link is idle. */
export const restoreConnection =
  () =>
  async (dispatch, getState, {permissions, recorderLink}) => {
    const permission = await permissions.checkPermission('bluetooth');
    const isGranted = permission === PERMISSION_STATUS.granted;
    dispatch(
      setPermissionDenied(
        !isGranted && permission !== PERMISSION_STATUS.notRequested,
      ),
    );

    const {lastBridge} = selectSettings(getState());
    const {connection, scan} = selectLinkStatus(getState());
    if (
      isGranted &&
      lastBridge &&
      connection === CONNECTION.disconnected &&
      !scan
    ) {
      recorderLink.connect(lastBridge, {isAutomatic: true});
    }
  };

/** Also forgets the bridge, so that it stays free for the recorder maker's app. */
export const disconnectBridge =
  () =>
  (dispatch, _getState, {recorderLink}) => {
    recorderLink.disconnect();
    dispatch(updateSettings({lastBridge: null}));
  };
