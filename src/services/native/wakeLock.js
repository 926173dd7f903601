import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export function createWakeLock() {
  return {acquireLock: activateKeepAwake, releaseLock: deactivateKeepAwake};
}
