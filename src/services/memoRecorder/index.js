import {MAX_MEMO_DURATION_MS} from '../../constants/limits';
import {createSerialQueue} from '../serialQueue';

const PROGRESS_INTERVAL_SECONDS = 0.1;
// An interruption on iOS, such as a phone call, only ends the progress events.
const PROGRESS_TIMEOUT_MS = 2000;
// Android rejects a stop before its encoder has written any audio.
const ENCODER_START_UP_MS = 1000;
const EMPTY_RECORDING = {durationMs: 0, endReason: 'stopped'};

function waitForAbort(signal) {
  return new Promise(resolve => {
    if (signal.aborted) {
      resolve();
    }
    signal.addEventListener('abort', () => resolve());
  });
}

/** Reports progress until the recording must end, and resolves `{durationMs, endReason}`. */
async function monitorRecording(sound, {signal, onProgress}) {
  let durationMs = 0;
  let timeoutId;
  const endReason = await new Promise(resolve => {
    function restartTimeout() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => resolve('interrupted'), PROGRESS_TIMEOUT_MS);
    }
    restartTimeout();
    waitForAbort(signal).then(() => resolve('stopped'));
    sound.addRecordBackListener(({currentPosition, currentMetering}) => {
      durationMs = Math.min(Math.round(currentPosition), MAX_MEMO_DURATION_MS);
      restartTimeout();
      onProgress({positionMs: durationMs, levelDb: currentMetering});
      if (durationMs === MAX_MEMO_DURATION_MS) {
        resolve('limit');
      }
    });
  });
  clearTimeout(timeoutId);
  sound.removeRecordBackListener();
  return {durationMs, endReason};
}

async function runRecorder(sound, options) {
  let recording;
  try {
    // The default settings are AAC in MPEG-4. The last argument enables metering.
    await sound.startRecorder(options.path, undefined, true);
    recording = await monitorRecording(sound, options);
    await sound.stopRecorder();
    return recording;
  } catch (error) {
    // Releases the iOS audio session after a failed start, and Android's timer after a failed stop.
    await Promise.allSettled([sound.stopRecorder()]);
    if (recording?.durationMs < ENCODER_START_UP_MS) {
      return EMPTY_RECORDING;
    }
    throw error;
  }
}

async function runPlayer(sound, {path, signal, onProgress}) {
  const playbackEnd = new Promise(resolve => {
    sound.addPlaybackEndListener(resolve);
  });
  sound.addPlayBackListener(({currentPosition}) =>
    onProgress({positionMs: currentPosition}),
  );
  try {
    await sound.startPlayer(path);
    await Promise.race([playbackEnd, waitForAbort(signal)]);
  } finally {
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }
}

/**
 * Records and plays m4a files, over the API of react-native-nitro-sound. Both methods
 * take `{path, signal, onProgress}`: `path` is absolute, and aborting `signal` stops.
 */
export function createMemoRecorder(sound) {
  const enqueueTask = createSerialQueue();

  // The library has one audio session and one slot for each listener, so sessions never overlap.
  function enqueueSession(runSession, options) {
    return enqueueTask(() => {
      if (options.signal.aborted) {
        return undefined;
      }
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      return runSession(sound, options);
    });
  }

  return {
    /**
     * `onProgress` receives `{positionMs, levelDb}`. Resolves `{durationMs, endReason}` once the
     * file is complete, where `endReason` is 'stopped', 'limit' or 'interrupted'.
     * With a `durationMs` of 0, the file holds no audio.
     */
    async recordFile(options) {
      const recording = await enqueueSession(runRecorder, options);
      return recording ?? EMPTY_RECORDING;
    },

    /** `onProgress` receives `{positionMs}`. Resolves when playback ends. */
    playFile: options => enqueueSession(runPlayer, options),
  };
}
