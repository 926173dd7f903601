import {MAX_NAME_LENGTH} from '../../constants/limits';
import {LINK_FAILURE} from '../../constants/recorder';
import {SERVICE_UUID} from './codec';

const SCAN_DURATION_MS = 10_000;
const MAX_BRIDGE_COUNT = 50;
// BleErrorCode.LocationServicesDisabled, up to Android 11.
const LOCATION_OFF_ERROR_CODE = 601;

/** `onChange` receives `{isScanning, bridges, failure}` or null. A bridge is `{id, name, rssi}`. */
export function createScanner(onChange) {
  let scan = null;
  let scanTimer;
  let scanningManager = null;

  function updateScan(changes) {
    scan = {...scan, ...changes};
    onChange(scan);
  }

  function stopScan(failure = null) {
    clearTimeout(scanTimer);
    // Rejects when Bluetooth is off, which has ended the scan already.
    scanningManager?.stopDeviceScan().catch(() => {});
    scanningManager = null;
    if (scan?.isScanning) {
      updateScan({isScanning: false, failure});
    }
  }

  function handleError({errorCode}) {
    stopScan(
      errorCode === LOCATION_OFF_ERROR_CODE
        ? LINK_FAILURE.locationOff
        : LINK_FAILURE.scanFailed,
    );
  }

  // Bridges stay in discovery order, so that a row does not move before a tap.
  function addBridge({id, localName, name, rssi}) {
    const {bridges} = scan;
    if (
      bridges.length < MAX_BRIDGE_COUNT &&
      bridges.every(bridge => bridge.id !== id)
    ) {
      const displayName = (localName || name || 'Bridge').slice(
        0,
        MAX_NAME_LENGTH,
      );
      updateScan({bridges: [...bridges, {id, name: displayName, rssi}]});
    }
  }

  return {
    /** Starts the scan period. Discovery begins at `startDiscovery`. */
    requestScan() {
      stopScan();
      scanTimer = setTimeout(() => stopScan(), SCAN_DURATION_MS);
      updateScan({isScanning: true, bridges: [], failure: null});
    },

    /** Call it when Bluetooth is on. Does nothing without a requested scan. */
    startDiscovery(bleManager) {
      if (scan?.isScanning && !scanningManager) {
        scanningManager = bleManager;
        bleManager
          .startDeviceScan([SERVICE_UUID], null, (error, device) =>
            error ? handleError(error) : addBridge(device),
          )
          .catch(handleError);
      }
    },

    stopScan,

    clearScan() {
      stopScan();
      scan = null;
      onChange(scan);
    },
  };
}
