export const PERMISSION_STATUS = {
  granted: 'granted',
  denied: 'denied',
  notRequested: 'notRequested',
  // A check on Android cannot distinguish `denied` from `notRequested`.
  unknown: 'unknown',
  // The device lacks the hardware.
  unavailable: 'unavailable',
};

const BLUETOOTH_PERMISSIONS_API_LEVEL = 31;

/**
 * Runtime permissions, over the API of react-native-permissions. `platform` has
 * the `OS` and `Version` of React Native's Platform. Each `name` is 'microphone'
 * or 'bluetooth', and each result is a PERMISSION_STATUS.
 */
export function createPermissions({library, platform}) {
  const {PERMISSIONS, RESULTS} = library;
  const isIos = platform.OS === 'ios';

  function getSystemPermissions(name) {
    const {ANDROID, IOS} = PERMISSIONS;
    if (isIos) {
      return {microphone: [IOS.MICROPHONE], bluetooth: [IOS.BLUETOOTH]}[name];
    }
    return {
      microphone: [ANDROID.RECORD_AUDIO],
      bluetooth:
        platform.Version >= BLUETOOTH_PERMISSIONS_API_LEVEL
          ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
          : [ANDROID.ACCESS_FINE_LOCATION],
    }[name];
  }

  /** `requestableStatus` is the meaning of the library's DENIED, which is "can be requested". */
  function combineResults(resultsByPermission, requestableStatus) {
    const results = Object.values(resultsByPermission);
    if (results.includes(RESULTS.UNAVAILABLE)) {
      return PERMISSION_STATUS.unavailable;
    }
    if (results.includes(RESULTS.BLOCKED)) {
      return PERMISSION_STATUS.denied;
    }
    return results.includes(RESULTS.DENIED)
      ? requestableStatus
      : PERMISSION_STATUS.granted;
  }

  async function checkPermission(name) {
    return combineResults(
      await library.checkMultiple(getSystemPermissions(name)),
      isIos ? PERMISSION_STATUS.notRequested : PERMISSION_STATUS.unknown,
    );
  }

  return {
    /** Never shows the system's prompt. */
    checkPermission,

    /** Shows the system's prompt, unless the permission is already decided. */
    async requestPermission(name) {
      const results = await library.requestMultiple(getSystemPermissions(name));
      // On iOS, a Bluetooth request reports UNAVAILABLE while the radio is off.
      return isIos
        ? checkPermission(name)
        : combineResults(results, PERMISSION_STATUS.denied);
    },

    openSettings: () => library.openSettings(),
  };
}
