import {createEmitter} from '../../src/services/emitter';

function createFakeZeroconf(bonjour) {
  const emitters = {resolved: createEmitter(), remove: createEmitter()};
  let isListening = true;

  const zeroconf = {
    scannedType: null,
    subscribe: (eventName, listener) => emitters[eventName].subscribe(listener),
    emitEvent(eventName, type, payload) {
      if (isListening && !bonjour.isDenied && type === zeroconf.scannedType) {
        emitters[eventName].emit(payload);
      }
    },
    resolveAnnouncement({type, name, host, port, txt = {}}) {
      zeroconf.emitEvent('resolved', type, {
        name,
        host: 'device.local.',
        port,
        addresses: [host],
        ipv4: [host],
        ipv6: [],
        txt,
      });
    },
    scan({type, protocol}) {
      zeroconf.scannedType = `_${type}._${protocol}`;
      bonjour.activeScans.add(zeroconf);
      zeroconf.resolveTimer = setTimeout(
        () => bonjour.announcements.forEach(zeroconf.resolveAnnouncement),
        bonjour.resolveDelayMs,
      );
    },
    stop() {
      clearTimeout(zeroconf.resolveTimer);
      bonjour.activeScans.delete(zeroconf);
    },
    removeDeviceListeners() {
      isListening = false;
    },
    checkLocalNetworkAccess: async () =>
      bonjour.isDenied ? 'denied' : 'granted',
  };
  return zeroconf;
}

/**
 * The Bonjour announcements of a network, each `{type, name, host, port, txt}`.
 * `createZeroconf` returns a fake instance of react-native-zeroconf on it.
 */
export function createFakeBonjour(announcements = []) {
  const bonjour = {
    announcements: new Set(announcements),
    activeScans: new Set(),
    isDenied: false,
    resolveDelayMs: 600,
    createZeroconf: () => createFakeZeroconf(bonjour),
    addAnnouncement(announcement) {
      bonjour.announcements.add(announcement);
      bonjour.activeScans.forEach(zeroconf =>
        zeroconf.resolveAnnouncement(announcement),
      );
    },
    removeAnnouncement(announcement) {
      bonjour.announcements.delete(announcement);
      bonjour.activeScans.forEach(zeroconf =>
        zeroconf.emitEvent('remove', announcement.type, announcement.name),
      );
    },
  };
  return bonjour;
}
