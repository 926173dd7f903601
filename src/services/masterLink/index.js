import {parseMasterAddress} from '../../domain/masterAddress';
import {isDeviceStale} from '../../domain/timecodeDevices';
import {createEmitter} from '../emitter';
import {applyStatus} from './devices';
import {openSession} from './session';
import {convertAnchorToField} from './timecodeField';

/** The `deviceId` of `jam` that addresses every device. */
export const ALL_DEVICES = null;

const CONNECT_TIMEOUT_MS = 5000;
const DISCONNECTED_STATE = {status: 'disconnected', master: null, devices: []};

/**
 * The link to the timecode master unit. `dgram` is react-native-udp.
 *
 * `status` is 'disconnected', 'connecting', 'connected' or 'unreachable'; an
 * unreachable link keeps polling. Commands resolve 'accepted', 'refused' or
 * 'unacknowledged', and never change the state: only status messages do.
 */
export function createMasterLink(dgram) {
  const emitter = createEmitter();
  let state = DISCONNECTED_STATE;
  let session = null;
  let connectDeadlineMs = 0;

  function updateState(changes) {
    state = {...state, ...changes};
    emitter.emit();
  }

  const isMasterLive = () =>
    state.master !== null && !isDeviceStale(state.master, Date.now());

  function startConnecting() {
    connectDeadlineMs = Date.now() + CONNECT_TIMEOUT_MS;
    updateState({status: 'connecting'});
  }

  function handleStatus(message, sampledAtMs) {
    updateState({
      status: 'connected',
      ...applyStatus(state.devices, message, sampledAtMs),
    });
  }

  function checkTimeouts() {
    if (
      (state.status === 'connecting' && Date.now() >= connectDeadlineMs) ||
      (state.status === 'connected' && !isMasterLive())
    ) {
      updateState({status: 'unreachable'});
    }
  }

  function disconnect() {
    session?.close();
    session = null;
    updateState(DISCONNECTED_STATE);
  }

  async function sendCommand(createCommand) {
    return session ? session.sendCommand(createCommand) : 'unacknowledged';
  }

  return {
    subscribe: emitter.subscribe,
    getState: () => state,
    list: () => state.devices,
    /** Returns null when the master is disconnected or stale. */
    getTimecodeAnchor: () => (isMasterLive() ? state.master.anchor : null),

    connect(address) {
      const endpoint = parseMasterAddress(address);
      if (!endpoint) {
        throw new RangeError(
          `address must be a host with an optional port, received "${address}"`,
        );
      }
      disconnect();
      startConnecting();
      session = openSession({
        dgram,
        ...endpoint,
        onStatus: handleStatus,
        onPollInterval: checkTimeouts,
      });
    },
    /** Polls at once on a new socket, and keeps the known devices. */
    reconnect() {
      if (session) {
        if (!isMasterLive()) {
          startConnecting();
        }
        session.reopenSocket();
      }
    },
    disconnect,

    /** Sets the master to `anchor`, which must have the master's frame rate. */
    setTc: anchor =>
      sendCommand(() => ({
        type: 'setTimecode',
        timecode: convertAnchorToField(anchor, Date.now()),
      })),
    /** Turns continuous jam on or off for `deviceId`, or for ALL_DEVICES. */
    jam: (deviceId, isEnabled = true) =>
      sendCommand(() => ({type: 'jam', deviceId, isEnabled})),
  };
}
