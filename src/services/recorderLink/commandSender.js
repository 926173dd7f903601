import {
  COMMAND_QUEUE_TIMEOUT_MS,
  COMMAND_RESULT,
  CONNECTION,
  TRANSPORT,
} from '../../constants/recorder';
import {getRecordingId} from '../../domain/recordings';
import {encodeCommand} from './codec';

const TYPES_LOCKED_WHILE_RECORDING = ['play', 'arm', 'sampleRate', 'frameRate'];

/** Returns the link's `send` function. `writePacket` resolves whether the write succeeded. */
export function createCommandSender({getStatus, onStatus, writePacket}) {
  const isReconnecting = () =>
    getStatus().connection === CONNECTION.reconnecting;

  // Listeners run in subscription order, so waiting commands keep their order.
  function waitForReconnectResult() {
    return new Promise(resolve => {
      const unsubscribe = onStatus(() => {
        if (!isReconnecting()) {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  async function writeCommand(type, packet) {
    const {connection, recorder} = getStatus();
    if (connection !== CONNECTION.connected) {
      return COMMAND_RESULT.dropped;
    }
    if (
      recorder.transport === TRANSPORT.recording &&
      TYPES_LOCKED_WHILE_RECORDING.includes(type)
    ) {
      return COMMAND_RESULT.lockedWhileRecording;
    }
    return (await writePacket(packet))
      ? COMMAND_RESULT.sent
      : COMMAND_RESULT.dropped;
  }

  function getCurrentRecordingId() {
    const {recorder} = getStatus();
    return recorder && getRecordingId(recorder.recording);
  }

  return async function send(command) {
    const {type} = command;
    const packet = encodeCommand(command);
    const issuedAtMs = Date.now();
    const recordingId = getCurrentRecordingId();

    const result = await writeCommand(type, packet);
    if (
      result !== COMMAND_RESULT.dropped ||
      type === 'record' ||
      !isReconnecting()
    ) {
      return result;
    }

    await waitForReconnectResult();
    // By timestamp, because Android pauses timers while the screen is locked.
    const isExpired = Date.now() - issuedAtMs > COMMAND_QUEUE_TIMEOUT_MS;
    const stopsLaterRecording =
      type === 'stop' && getCurrentRecordingId() !== recordingId;
    return isExpired || stopsLaterRecording
      ? COMMAND_RESULT.dropped
      : writeCommand(type, packet);
  };
}
