import {Buffer} from 'buffer';
import {LINK_FAILURE} from '../../constants/recorder';
import {
  COMMAND_UUID,
  createMessageDecoder,
  hasUnsupportedVersion,
  SERVICE_UUID,
  STATUS_UUID,
} from './codec';

// The bridge repeats its state every second.
const STATE_TIMEOUT_MS = 4000;

/**
 * Starts one Bluetooth connection. `onFailure` receives a LINK_FAILURE once, when
 * the attempt fails or the connection ends. No callback follows `close`.
 */
export function openConnection({
  bleManager,
  deviceId,
  timeoutMs,
  onMessage,
  onFailure,
}) {
  const decodePacket = createMessageDecoder();
  const subscriptions = [];
  let isClosed = false;
  let failure = LINK_FAILURE.connectionFailed;
  let stateTimer;

  function close() {
    if (isClosed) {
      return;
    }
    isClosed = true;
    clearTimeout(stateTimer);
    subscriptions.forEach(subscription => subscription.remove());
    // Also cancels a pending attempt. Rejects when the device is already disconnected.
    bleManager.cancelDeviceConnection(deviceId).catch(() => {});
  }

  function reportFailure() {
    if (!isClosed) {
      close();
      onFailure(failure);
    }
  }

  function restartStateTimer(delayMs) {
    clearTimeout(stateTimer);
    stateTimer = setTimeout(reportFailure, delayMs);
  }

  function handleNotification(error, characteristic) {
    if (error || isClosed) {
      reportFailure();
      return;
    }
    const packet = Buffer.from(characteristic.value ?? '', 'base64');
    failure = hasUnsupportedVersion(packet)
      ? LINK_FAILURE.unsupportedVersion
      : LINK_FAILURE.connectionFailed;
    const message = decodePacket(packet);
    if (message?.type === 'state') {
      restartStateTimer(STATE_TIMEOUT_MS);
    }
    if (message) {
      onMessage(message);
    }
  }

  async function connectAndSubscribe() {
    await bleManager.connectToDevice(deviceId, {timeout: timeoutMs});
    if (isClosed) {
      return;
    }
    // Not before the connection: Android also emits this event for an earlier, failed attempt.
    subscriptions.push(
      bleManager.onDeviceDisconnected(deviceId, reportFailure),
    );
    restartStateTimer(timeoutMs);
    await bleManager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    if (isClosed) {
      return;
    }
    restartStateTimer(STATE_TIMEOUT_MS);
    subscriptions.push(
      bleManager.monitorCharacteristicForDevice(
        deviceId,
        SERVICE_UUID,
        STATUS_UUID,
        handleNotification,
      ),
    );
  }

  /** Resolves whether the bridge acknowledged `packet`. A failed write ends the connection. */
  async function writePacket(packet) {
    try {
      await bleManager.writeCharacteristicWithResponseForDevice(
        deviceId,
        SERVICE_UUID,
        COMMAND_UUID,
        packet.toString('base64'),
      );
      return true;
    } catch {
      reportFailure();
      return false;
    }
  }

  connectAndSubscribe().catch(reportFailure);
  return {writePacket, close};
}
