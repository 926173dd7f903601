import {BleManager} from 'react-native-ble-plx';
import {createRecorderLink} from '../recorderLink';

export function createNativeRecorderLink() {
  return createRecorderLink(() => new BleManager());
}
