import {Buffer} from 'buffer';

// MediaRecorder.stop throws when it has received no audio data.
const ANDROID_MIN_DURATION_MS = 200;

/** Returns the bytes of a file that the simulated device plays for `durationMs`. */
export const buildFakeAudio = durationMs => Buffer.from(String(durationMs));

const SIMULATED_DEVICE = {
  async startCapture() {
    const startTime = Date.now();
    return {
      getLevelDb: () => -18,
      stop: async () => buildFakeAudio(Date.now() - startTime),
    };
  },
  async startPlayback(bytes) {
    return {durationMs: Number(bytes.toString()), stop() {}};
  },
};

/** react-native-nitro-sound over a fake file system. `device` is the microphone and the speaker. */
export function createFakeSound({
  fileSystem,
  platform = 'ios',
  device = SIMULATED_DEVICE,
}) {
  const listeners = new Map();
  let intervalMs = 60;
  let recorder = null;
  let player = null;

  function startTimer(onTick) {
    const startTime = Date.now();
    const timerId = setInterval(
      () => onTick(Date.now() - startTime),
      intervalMs,
    );
    return {startTime, timerId};
  }

  const sound = {
    setSubscriptionDuration(seconds) {
      intervalMs = seconds * 1000;
    },
    addRecordBackListener: listener => listeners.set('record', listener),
    addPlayBackListener: listener => listeners.set('play', listener),
    addPlaybackEndListener: listener => listeners.set('playEnd', listener),
    removeRecordBackListener: () => listeners.delete('record'),
    removePlayBackListener: () => listeners.delete('play'),
    removePlaybackEndListener: () => listeners.delete('playEnd'),

    async startRecorder(path, _audioSets, isMeteringEnabled) {
      // Both platforms create the file before the start can fail.
      await fileSystem.writeFile(path, '', 'utf8');
      if (sound.isMicrophoneBusy) {
        throw new Error('Failed to start recording after 3 attempts.');
      }
      const capture = await device.startCapture();
      const timer = startTimer(currentPosition =>
        listeners.get('record')?.({
          currentPosition,
          currentMetering: isMeteringEnabled ? capture.getLevelDb() : 0,
        }),
      );
      recorder = {path, capture, ...timer};
    },

    async stopRecorder() {
      if (!recorder) {
        return;
      }
      const {path, capture, startTime, timerId} = recorder;
      recorder = null;
      clearInterval(timerId);
      const bytes = await capture.stop();
      if (
        platform === 'android' &&
        Date.now() - startTime < ANDROID_MIN_DURATION_MS
      ) {
        throw new Error('stop failed.');
      }
      await fileSystem.setBytes(path, bytes);
    },

    async startPlayer(path) {
      const playback = await device.startPlayback(fileSystem.getBytes(path));
      const duration = playback.durationMs;
      const {timerId} = startTimer(elapsedMs => {
        const event = {
          currentPosition: Math.min(elapsedMs, duration),
          duration,
        };
        listeners.get('play')?.(event);
        if (elapsedMs >= duration) {
          clearInterval(timerId);
          listeners.get('playEnd')?.(event);
        }
      });
      player = {path, playback, timerId};
      sound.playedPaths.push(path);
    },

    async stopPlayer() {
      clearInterval(player?.timerId);
      player?.playback.stop();
      player = null;
    },

    // The rest is not the library's API.
    isMicrophoneBusy: false,
    playedPaths: [],
    isRecording: () => recorder !== null,
    getPlayingPath: () => player?.path ?? null,
    /** A phone call on iOS: the progress events end without notice. */
    interruptRecording: () => clearInterval(recorder?.timerId),
  };
  return sound;
}
