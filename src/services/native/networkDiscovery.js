import Zeroconf from 'react-native-zeroconf';
import {createNetworkDiscovery} from '../networkDiscovery';

export function createNativeNetworkDiscovery() {
  return createNetworkDiscovery(() => new Zeroconf());
}
