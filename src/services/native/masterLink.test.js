// The link, react-native-udp's JavaScript and the simulated master, over real loopback sockets.

import dgram from 'node:dgram';
import {once} from 'node:events';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {
  createLoopbackUdpModule,
  LOOPBACK_HOST,
} from '../../../test/fakes/loopbackUdpModule';
import {createSimulatedMasterUnit} from '../../../test/fakes/masterUnit';
import {createAnchor, getTimecodeAt} from '../../domain/runningTimecode';

// The library reads its native module at import.
NativeModules.UdpSockets = createLoopbackUdpModule((...args) =>
  DeviceEventEmitter.emit(...args),
);
const {createNativeMasterLink} = require('./masterLink');

let link;
let masterUnit;
let masterSocket;

function waitForState(predicate) {
  return new Promise(resolve => {
    const unsubscribe = link.subscribe(() => {
      if (predicate(link.getState())) {
        unsubscribe();
        resolve();
      }
    });
  });
}

beforeEach(async () => {
  // The clock is fake so that a slow machine cannot cause a timeout.
  jest.useFakeTimers({doNotFake: ['nextTick']});
  // The library logs each bind and close in development.
  jest.spyOn(console, 'log').mockImplementation(() => {});
  masterUnit = createSimulatedMasterUnit();
  masterSocket = dgram.createSocket('udp4', (request, {address, port}) =>
    masterUnit
      .handleDatagram(request)
      .forEach(reply => masterSocket.send(reply, port, address)),
  );
  await once(masterSocket.bind(0, LOOPBACK_HOST), 'listening');

  link = createNativeMasterLink();
  link.connect(`${LOOPBACK_HOST}:${masterSocket.address().port}`);
  await waitForState(({status}) => status === 'connected');
});

afterEach(() => {
  masterSocket.close();
  link.disconnect();
});

it('lists the devices', () => {
  expect(link.list().map(device => device.id)).toEqual([
    'TC-0412',
    'TC-0418',
    'TC-0533',
  ]);
});

it('sets the timecode', async () => {
  await link.setTc(createAnchor('10:00:00:00', '25', Date.now()));
  expect(getTimecodeAt(masterUnit.getAnchor(), Date.now())).toBe('10:00:00:00');
});

it('receives the jam state after a jam command', async () => {
  link.jam('TC-0418');
  await waitForState(({devices}) => devices[1].jamState !== 'off');
  expect(link.list()[1].jamState).toBe('jamming');
});

it('receives replies on a new socket', async () => {
  masterUnit.battery = 55;
  link.reconnect();
  await waitForState(({master}) => master.battery !== null);
  expect(link.getState().master.battery).toBe(55);
});
