import {Linking, Platform} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {BLUETOOTH} from '../constants/recorder';
import {
  selectBluetoothState,
  selectLinkStatus,
} from '../stores/slices/recorder/selectors';
import {
  disconnectBridge,
  scanForBridges,
} from '../stores/slices/recorder/thunks';
import useServices from './useServices';

/** The link's status, and the commands that find, connect and disconnect a bridge. */
export default function useRecorderConnection() {
  const dispatch = useDispatch();
  const {permissions, recorderLink} = useServices();
  const linkStatus = useSelector(selectLinkStatus);
  const bluetooth = useSelector(selectBluetoothState);

  // iOS has no public link to its Bluetooth page.
  function openBluetoothSettings() {
    return Platform.OS === 'android' && bluetooth === BLUETOOTH.off
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : permissions.openSettings();
  }

  return {
    ...linkStatus,
    bluetooth,
    startScan: () => dispatch(scanForBridges()),
    cancelScan: recorderLink.cancelScan,
    connectBridge: recorderLink.connect,
    disconnectBridge: () => dispatch(disconnectBridge()),
    openBluetoothSettings,
  };
}
