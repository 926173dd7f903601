const PERMISSIONS = {
  ANDROID: {
    ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION',
    BLUETOOTH_CONNECT: 'android.permission.BLUETOOTH_CONNECT',
    BLUETOOTH_SCAN: 'android.permission.BLUETOOTH_SCAN',
    RECORD_AUDIO: 'android.permission.RECORD_AUDIO',
  },
  IOS: {
    BLUETOOTH: 'ios.permission.BLUETOOTH',
    MICROPHONE: 'ios.permission.MICROPHONE',
  },
};

const RESULTS = {
  BLOCKED: 'blocked',
  DENIED: 'denied',
  GRANTED: 'granted',
  UNAVAILABLE: 'unavailable',
};

const getName = permission =>
  /MICROPHONE|RECORD_AUDIO/.test(permission) ? 'microphone' : 'bluetooth';

const mapPermissions = (permissions, getResult) =>
  Object.fromEntries(
    permissions.map(permission => [permission, getResult(permission)]),
  );

/** react-native-permissions on the device that `platform` describes. */
export function createFakePermissionLibrary(platform = {OS: 'ios'}) {
  function getCheckResult(permission) {
    if (/^android.*BLUETOOTH/.test(permission) && platform.Version < 31) {
      return RESULTS.UNAVAILABLE;
    }
    return {
      granted: RESULTS.GRANTED,
      denied: platform.OS === 'ios' ? RESULTS.BLOCKED : RESULTS.DENIED,
      notRequested: RESULTS.DENIED,
    }[library.statuses[getName(permission)]];
  }

  function getRequestResult(permission) {
    const name = getName(permission);
    library.requestedPermissions.push(permission);
    if (library.statuses[name] === 'notRequested') {
      library.statuses[name] = library.promptAnswer;
    }
    if (permission === PERMISSIONS.IOS.BLUETOOTH && library.isBluetoothOff) {
      return RESULTS.UNAVAILABLE;
    }
    return library.statuses[name] === 'denied'
      ? RESULTS.BLOCKED
      : getCheckResult(permission);
  }

  const library = {
    PERMISSIONS,
    RESULTS,
    checkMultiple: async permissions =>
      mapPermissions(permissions, getCheckResult),
    requestMultiple: async permissions =>
      mapPermissions(permissions, getRequestResult),
    async openSettings() {
      library.openSettingsCount += 1;
    },

    // The rest is not the library's API.
    platform,
    /** Each is 'notRequested', 'granted' or 'denied'. */
    statuses: {microphone: 'notRequested', bluetooth: 'notRequested'},
    /** The user's answer to the system's prompt: 'granted' or 'denied'. */
    promptAnswer: 'granted',
    isBluetoothOff: false,
    requestedPermissions: [],
    openSettingsCount: 0,
  };
  return library;
}
