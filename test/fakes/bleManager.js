import {Buffer} from 'buffer';
import {createEmitter} from '../../src/services/emitter';
import {
  COMMAND_UUID,
  SERVICE_UUID,
  STATUS_UUID,
} from '../../src/services/recorderLink/codec';

const MAX_PAYLOAD_BYTES = 20;

export const BLE_ERROR_CODE = {
  cancelled: 2,
  timeout: 3,
  poweredOff: 102,
  connectionFailed: 200,
  disconnected: 201,
  notConnected: 205,
  writeFailed: 401,
  characteristicNotFound: 404,
  scanFailed: 600,
  locationOff: 601,
};

function createBleError(errorCode) {
  return Object.assign(new Error(`BleError ${errorCode}`), {errorCode});
}

/** The BleManager of react-native-ble-plx, with simulated `bridges` in range. It holds one connection. */
export function createFakeBleManager({bridges, platform = 'android'}) {
  const stateEmitter = createEmitter();
  const disconnectEmitter = createEmitter();
  let state = 'PoweredOn';
  let isInRange = true;
  let scanListener = null;
  let pendingAttempt = null;
  let connectedBridge = null;
  let monitorListener = null;

  function assertPoweredOn() {
    if (state !== 'PoweredOn') {
      throw createBleError(BLE_ERROR_CODE.poweredOff);
    }
  }

  function assertConnected(id) {
    if (connectedBridge?.id !== id) {
      throw createBleError(BLE_ERROR_CODE.notConnected);
    }
  }

  function assertCharacteristic(serviceUuid, uuid, expectedUuid) {
    if (serviceUuid !== SERVICE_UUID || uuid !== expectedUuid) {
      throw createBleError(BLE_ERROR_CODE.characteristicNotFound);
    }
  }

  function advertiseBridges() {
    if (isInRange) {
      bridges.forEach(({id, name, rssi}) =>
        scanListener?.(null, {id, name, localName: name, rssi}),
      );
    }
  }

  function removePendingAttempt() {
    const attempt = pendingAttempt;
    pendingAttempt = null;
    clearTimeout(attempt.timer);
    return attempt;
  }

  function completeAttempt() {
    const bridge = bridges.find(({id}) => id === pendingAttempt?.id);
    if (bridge && isInRange) {
      connectedBridge = bridge;
      removePendingAttempt().resolve({id: bridge.id});
    }
  }

  function endMonitor(errorCode) {
    const listener = monitorListener;
    monitorListener = null;
    connectedBridge?.stopNotifications();
    Promise.resolve().then(() => listener?.(createBleError(errorCode), null));
  }

  function endConnection(errorCode) {
    const error = createBleError(errorCode);
    if (pendingAttempt) {
      const {id, reject} = removePendingAttempt();
      reject(error);
      if (platform === 'android') {
        disconnectEmitter.emit(null, {id});
      }
    } else if (connectedBridge) {
      const {id} = connectedBridge;
      endMonitor(errorCode);
      connectedBridge = null;
      disconnectEmitter.emit(platform === 'android' ? null : error, {id});
    }
  }

  const manager = {
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) {
        Promise.resolve().then(() => listener(state));
      }
      return {remove: stateEmitter.subscribe(listener)};
    },

    async startDeviceScan(serviceUuids, _options, listener) {
      assertPoweredOn();
      if (manager.scanErrorCode) {
        listener(createBleError(manager.scanErrorCode), null);
        throw createBleError(manager.scanErrorCode);
      }
      scanListener = serviceUuids.includes(SERVICE_UUID) ? listener : null;
      Promise.resolve().then(advertiseBridges);
    },

    async stopDeviceScan() {
      scanListener = null;
    },

    async connectToDevice(id, {timeout}) {
      assertPoweredOn();
      manager.attemptCount += 1;
      if (manager.isRefusingConnections) {
        throw createBleError(BLE_ERROR_CODE.connectionFailed);
      }
      return new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => endConnection(BLE_ERROR_CODE.timeout),
          timeout,
        );
        pendingAttempt = {id, resolve, reject, timer};
        completeAttempt();
      });
    },

    async cancelDeviceConnection(id) {
      if (pendingAttempt?.id !== id) {
        assertConnected(id);
      }
      endConnection(BLE_ERROR_CODE.cancelled);
    },

    onDeviceDisconnected: (id, listener) => ({
      remove: disconnectEmitter.subscribe((error, device) => {
        if (device.id === id) {
          listener(error, device);
        }
      }),
    }),

    async discoverAllServicesAndCharacteristicsForDevice(id) {
      assertConnected(id);
    },

    monitorCharacteristicForDevice(id, serviceUuid, uuid, listener) {
      Promise.resolve()
        .then(() => {
          assertConnected(id);
          assertCharacteristic(serviceUuid, uuid, STATUS_UUID);
          monitorListener = listener;
          connectedBridge.startNotifications(packet =>
            listener(null, {
              value: packet.toString('base64', 0, MAX_PAYLOAD_BYTES),
            }),
          );
        })
        .catch(error => listener(error, null));
      return {remove: () => endMonitor(BLE_ERROR_CODE.cancelled)};
    },

    async writeCharacteristicWithResponseForDevice(
      id,
      serviceUuid,
      uuid,
      value,
    ) {
      const packet = Buffer.from(value, 'base64');
      assertConnected(id);
      assertCharacteristic(serviceUuid, uuid, COMMAND_UUID);
      if (manager.isWriteFailing || packet.length > MAX_PAYLOAD_BYTES) {
        throw createBleError(BLE_ERROR_CODE.writeFailed);
      }
      connectedBridge.receivePacket(packet);
    },

    // The rest is not the library's API: tests and the preview use it.
    attemptCount: 0,
    isRefusingConnections: false,
    isWriteFailing: false,
    scanErrorCode: null,
    isScanning: () => scanListener !== null,
    isConnected: () => connectedBridge !== null,

    setState(nextState) {
      state = nextState;
      stateEmitter.emit(state);
      if (state !== 'PoweredOn') {
        endConnection(BLE_ERROR_CODE.poweredOff);
      }
    },

    setInRange(isNowInRange) {
      isInRange = isNowInRange;
      if (isInRange) {
        advertiseBridges();
        completeAttempt();
      } else if (connectedBridge) {
        endConnection(BLE_ERROR_CODE.disconnected);
      }
    },
  };
  return manager;
}
