import {Platform} from 'react-native';
import * as library from 'react-native-permissions';
import {createPermissions} from '../permissions';

export function createNativePermissions() {
  return createPermissions({library, platform: Platform});
}
