// The discovery service and react-native-zeroconf's JavaScript, over a mock of its native module.

import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {ENCODER_SERVICE_TYPES} from '../../domain/encoderAddress';
import {MAX_SERVICES_PER_TYPE} from '../networkDiscovery';

const nativeModule = {
  scan: jest.fn(),
  stop: jest.fn(),
  checkLocalNetworkAccess: jest.fn(),
};
// The library reads its native module at import.
NativeModules.RNZeroconf = nativeModule;
const {createNativeNetworkDiscovery} = require('./networkDiscovery');

function emitRtspEvent(eventName, fields) {
  const [scanId] = nativeModule.scan.mock.calls.find(
    ([, type]) => type === 'rtsp',
  );
  DeviceEventEmitter.emit(eventName, {
    scanId,
    name: 'Cube',
    host: 'cube.local.',
    port: 554,
    ...fields,
  });
}

describe.each(['ios', 'android'])('on %s', platform => {
  const discovery = createNativeNetworkDiscovery();
  let services;
  let stopScan;

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
    services = null;
    stopScan = discovery.startScan(ENCODER_SERVICE_TYPES, nextServices => {
      services = nextServices;
    });
  });

  afterEach(() => stopScan());

  it('scans each service type', () => {
    expect(
      nativeModule.scan.mock.calls.map(
        ([, type, protocol]) => `_${type}._${protocol}`,
      ),
    ).toEqual(['_http._tcp', '_rtsp._tcp', '_tdstream._tcp']);
  });

  it('reports a resolved service once, with its IPv4 address', () => {
    emitRtspEvent('RNZeroconfResolved', {addresses: ['fe80::1', '192.0.2.5']});
    expect(services).toEqual([
      {type: 'rtsp', name: 'Cube', host: '192.0.2.5', port: 554, txt: {}},
    ]);
  });

  it('uses the host name of a service without an IPv4 address', () => {
    emitRtspEvent('RNZeroconfResolved', {addresses: ['fe80::1']});
    expect(services[0].host).toBe('cube.local.');
  });

  it('drops a removed service', () => {
    emitRtspEvent('RNZeroconfResolved');
    emitRtspEvent('RNZeroconfRemove');
    expect(services).toEqual([]);
  });

  it('ignores services above the limit', () => {
    for (let index = 0; index <= MAX_SERVICES_PER_TYPE; index += 1) {
      emitRtspEvent('RNZeroconfResolved', {name: `Cube ${index}`});
    }
    expect(services).toHaveLength(MAX_SERVICES_PER_TYPE);
  });

  it('stops every native scan', () => {
    stopScan();
    expect(nativeModule.stop).toHaveBeenCalledTimes(3);
  });

  it('leaves no native event listener', async () => {
    await discovery.checkAccess();
    stopScan();
    expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0);
  });

  it('resolves the local network permission', async () => {
    nativeModule.checkLocalNetworkAccess.mockResolvedValueOnce('granted');
    expect(await discovery.checkAccess()).toBe('granted');
  });

  it('resolves unknown when the permission check fails', async () => {
    nativeModule.checkLocalNetworkAccess.mockRejectedValueOnce(new Error());
    expect(await discovery.checkAccess()).toBe('unknown');
  });
});
