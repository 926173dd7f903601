import {createFakePermissionLibrary} from '../../../test/fakes/permissionLibrary';
import {createPermissions} from '.';

const IOS = {OS: 'ios', Version: '18.2'};
const ANDROID_11 = {OS: 'android', Version: 30};
const ANDROID_12 = {OS: 'android', Version: 31};

function createScenario(platform) {
  const library = createFakePermissionLibrary(platform);
  return {library, permissions: createPermissions({library, platform})};
}

it.each([
  ['microphone', IOS, ['ios.permission.MICROPHONE']],
  ['microphone', ANDROID_12, ['android.permission.RECORD_AUDIO']],
  ['bluetooth', IOS, ['ios.permission.BLUETOOTH']],
  ['bluetooth', ANDROID_11, ['android.permission.ACCESS_FINE_LOCATION']],
  [
    'bluetooth',
    ANDROID_12,
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
])('requests %s on %j as %j', async (name, platform, expectedPermissions) => {
  const {library, permissions} = createScenario(platform);
  await permissions.requestPermission(name);
  expect(library.requestedPermissions).toEqual(expectedPermissions);
});

describe.each([IOS, ANDROID_11, ANDROID_12])('on $OS $Version', platform => {
  it.each(['granted', 'denied'])('resolves the answer %s', async answer => {
    const {library, permissions} = createScenario(platform);
    library.promptAnswer = answer;
    expect(await permissions.requestPermission('bluetooth')).toBe(answer);
  });

  it('shows no prompt for a check', async () => {
    const {library, permissions} = createScenario(platform);
    await permissions.checkPermission('microphone');
    expect(library.requestedPermissions).toEqual([]);
  });
});

it.each([
  ['notRequested', IOS, 'notRequested'],
  ['denied', IOS, 'denied'],
  ['granted', IOS, 'granted'],
  ['notRequested', ANDROID_12, 'unknown'],
  ['denied', ANDROID_12, 'unknown'],
  ['granted', ANDROID_12, 'granted'],
])('checks %s on %j as %s', async (status, platform, expectedStatus) => {
  const {library, permissions} = createScenario(platform);
  library.statuses.microphone = status;
  expect(await permissions.checkPermission('microphone')).toBe(expectedStatus);
});

it('resolves denied for a refusal that Android allows to request again', async () => {
  const {library, permissions} = createScenario(ANDROID_12);
  library.requestMultiple = async ([permission]) => ({[permission]: 'denied'});
  expect(await permissions.requestPermission('microphone')).toBe('denied');
});

it('resolves granted on iOS while the Bluetooth radio is off', async () => {
  const {library, permissions} = createScenario(IOS);
  library.isBluetoothOff = true;
  expect(await permissions.requestPermission('bluetooth')).toBe('granted');
});
