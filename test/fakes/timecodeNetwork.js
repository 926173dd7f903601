import {createMasterLink} from '../../src/services/masterLink';
import {createNetworkDiscovery} from '../../src/services/networkDiscovery';
import {createSimulatedMasterUnit} from './masterUnit';
import {createFakeUdp} from './udp';
import {createFakeBonjour} from './zeroconf';

// 192.0.2.0/24 is reserved for documentation. These hosts exist only in the fakes.
export const MASTER_ANNOUNCEMENT = {
  type: '_tailslate-tc._udp',
  name: 'Cart master',
  host: '192.0.2.40',
  port: 47800,
};
export const MASTER_ADDRESS = `${MASTER_ANNOUNCEMENT.host}:${MASTER_ANNOUNCEMENT.port}`;

export const ENCODER_ANNOUNCEMENTS = [
  {
    type: '_http._tcp',
    name: 'A camera',
    host: '192.0.2.21',
    port: 8080,
    txt: {path: '/live/index.m3u8'},
  },
  {
    type: '_tdstream._tcp',
    name: 'B camera',
    host: '192.0.2.22',
    port: 554,
    txt: {sm: 'RTSP', sn: 'stream1'},
  },
];

/** The real link and discovery `services`, over `fakes` of the network and the master unit. */
export function createFakeTimecodeNetwork(masterUnitOptions) {
  const masterUnit = createSimulatedMasterUnit(masterUnitOptions);
  const udp = createFakeUdp();
  udp.endpoints.set(MASTER_ADDRESS, masterUnit.handleDatagram);
  const bonjour = createFakeBonjour([
    MASTER_ANNOUNCEMENT,
    ...ENCODER_ANNOUNCEMENTS,
  ]);
  return {
    fakes: {bonjour, masterUnit, udp},
    services: {
      masterLink: createMasterLink(udp),
      networkDiscovery: createNetworkDiscovery(bonjour.createZeroconf),
    },
  };
}
