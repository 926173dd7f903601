import dgram from 'react-native-udp';
import {createMasterLink} from '../masterLink';

export function createNativeMasterLink() {
  return createMasterLink(dgram);
}
