import NetInfo from '@react-native-community/netinfo';
import {createNetworkStatus} from '../networkStatus';

export function createNativeNetworkStatus() {
  return createNetworkStatus(NetInfo);
}
