import {
  BLUETOOTH,
  COMMAND_QUEUE_TIMEOUT_MS,
  CONNECTION,
} from '../../constants/recorder';
import {createEmitter} from '../emitter';
import {createCommandSender} from './commandSender';
import {openConnection} from './connection';
import {createLiveSignals} from './liveSignals';
import {createScanner} from './scanner';

const CONNECT_TIMEOUT_MS = 10_000;
const MIN_ATTEMPT_INTERVAL_MS = 1000;

// The other states, Unknown and Resetting, are transient.
const BLUETOOTH_BY_MANAGER_STATE = {
  PoweredOn: BLUETOOTH.on,
  PoweredOff: BLUETOOTH.off,
  Unauthorized: BLUETOOTH.denied,
  Unsupported: BLUETOOTH.unsupported,
};

const DISCONNECTED_STATUS = {
  connection: CONNECTION.disconnected,
  // {id, name}
  bridge: null,
  // The first connection to `bridge`. An automatic reconnect keeps it.
  connectedAtMs: null,
  // The last state message, while connected or reconnecting.
  recorder: null,
  // The LINK_FAILURE of the last `connect`.
  failure: null,
};

export const INITIAL_STATUS = {
  ...DISCONNECTED_STATUS,
  bluetooth: BLUETOOTH.unknown,
  // {isScanning, bridges, failure}
  scan: null,
};

/**
 * The RecorderLink. `createBleManager` returns a react-native-ble-plx manager. It
 * is called on first use, because creating a manager shows iOS's permission prompt.
 */
export function createRecorderLink(createBleManager) {
  const statusEmitter = createEmitter();
  const {setLevels, setTimecode, ...signals} = createLiveSignals();
  const scanner = createScanner(scan => updateStatus({scan}));
  let status = INITIAL_STATUS;
  let bleManager;
  let connection = null;
  let shouldRetry = false;
  let retryTimer;
  let lostTimer;

  function updateStatus(changes) {
    status = {...status, ...changes};
    statusEmitter.emit(status);
  }

  function handleState(recorder) {
    if (status.connection !== CONNECTION.connected) {
      clearTimeout(lostTimer);
      shouldRetry = true;
      updateStatus({
        connection: CONNECTION.connected,
        connectedAtMs: status.connectedAtMs ?? Date.now(),
        recorder,
      });
      scanner.clearScan();
    } else if (JSON.stringify(recorder) !== JSON.stringify(status.recorder)) {
      updateStatus({recorder});
    }
  }

  const messageHandlers = {
    state: handleState,
    timecode: setTimecode,
    meters: ({levelsDb}) => setLevels(levelsDb),
  };

  function closeConnection() {
    clearTimeout(retryTimer);
    connection?.close();
    connection = null;
    setLevels([]);
    setTimecode(null);
  }

  function reportLost() {
    updateStatus({connection: CONNECTION.lost, recorder: null});
  }

  function handleFailure(failure) {
    closeConnection();
    if (status.connection === CONNECTION.connected) {
      lostTimer = setTimeout(reportLost, COMMAND_QUEUE_TIMEOUT_MS);
      updateStatus({connection: CONNECTION.reconnecting});
    } else if (status.connection === CONNECTION.connecting) {
      if (shouldRetry) {
        reportLost();
      } else {
        updateStatus({connection: CONNECTION.disconnected, failure});
      }
    }
  }

  function attemptConnection() {
    if (
      connection ||
      status.connection === CONNECTION.disconnected ||
      status.bluetooth !== BLUETOOTH.on
    ) {
      return;
    }
    const startedAtMs = Date.now();
    connection = openConnection({
      bleManager,
      deviceId: status.bridge.id,
      timeoutMs: CONNECT_TIMEOUT_MS,
      onMessage: ({type, ...fields}) => messageHandlers[type](fields),
      onFailure(failure) {
        handleFailure(failure);
        // Only an immediate failure waits for a timer, which Android pauses while the screen is locked.
        if (Date.now() - startedAtMs < MIN_ATTEMPT_INTERVAL_MS) {
          retryTimer = setTimeout(attemptConnection, MIN_ATTEMPT_INTERVAL_MS);
        } else {
          attemptConnection();
        }
      },
    });
  }

  /** Starts or ends the requested scan and connection, as `status.bluetooth` permits. */
  function applyBluetoothState() {
    if (status.bluetooth === BLUETOOTH.on) {
      scanner.startDiscovery(bleManager);
      attemptConnection();
    } else if (status.bluetooth !== BLUETOOTH.unknown) {
      scanner.clearScan();
      handleFailure(null);
    }
  }

  function startBluetooth() {
    if (!bleManager) {
      bleManager = createBleManager();
      bleManager.onStateChange(managerState => {
        updateStatus({
          bluetooth:
            BLUETOOTH_BY_MANAGER_STATE[managerState] ?? BLUETOOTH.unknown,
        });
        applyBluetoothState();
      }, true);
    }
    applyBluetoothState();
  }

  function resetLink(changes) {
    clearTimeout(lostTimer);
    closeConnection();
    updateStatus({...DISCONNECTED_STATUS, ...changes});
  }

  const getStatus = () => status;

  return {
    ...signals,
    getStatus,
    /** The listener receives each new status, shaped as INITIAL_STATUS. */
    onStatus: statusEmitter.subscribe,

    /** Lists the bridges in range in `status.scan`. */
    scan() {
      updateStatus({failure: null});
      scanner.requestScan();
      startBluetooth();
    },

    cancelScan: scanner.clearScan,

    /** Makes one attempt, or with `isAutomatic` retries until `disconnect`, as after a link loss. */
    connect({id, name}, {isAutomatic = false} = {}) {
      shouldRetry = isAutomatic;
      scanner.stopScan();
      resetLink({
        connection: CONNECTION.connecting,
        bridge: {id, name},
      });
      startBluetooth();
    },

    /** Ends the connection and the retries. */
    disconnect: () => resetLink(),

    /** Resolves a COMMAND_RESULT. Rejects with RangeError for an invalid command. */
    send: createCommandSender({
      getStatus,
      onStatus: statusEmitter.subscribe,
      writePacket: packet => connection.writePacket(packet),
    }),
  };
}
