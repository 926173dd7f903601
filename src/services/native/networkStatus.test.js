import NetInfo from '@react-native-community/netinfo';
import {createNativeNetworkStatus} from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('../../../test/fakes/netInfo').createFakeNetInfo(),
);

it.each([
  [false, true],
  [true, false],
  [null, false],
])(
  'with isConnected %s, isOffline resolves %s',
  async (isConnected, expected) => {
    NetInfo.isConnected = isConnected;
    expect(await createNativeNetworkStatus().isOffline()).toBe(expected);
  },
);

it('turns off the reachability requests', () => {
  const configure = jest.spyOn(NetInfo, 'configure');
  createNativeNetworkStatus();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
