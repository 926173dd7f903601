import {MAX_TRACK_COUNT} from '../../src/constants/limits';
import {TIMECODE_MODE, TRANSPORT} from '../../src/constants/recorder';
import {padNumber} from '../../src/domain/formats';
import {
  createTimeOfDayAnchor,
  getFrameIndexAt,
} from '../../src/domain/runningTimecode';
import {
  decodeCommand,
  encodeMessage,
} from '../../src/services/recorderLink/codec';

const METER_INTERVAL_MS = 50;
const TIMECODE_INTERVAL_MS = 500;
const STATE_INTERVAL_MS = 1000;
const SILENCE_DB = -255;

/** A level that varies as speech does: syllables within phrases. */
function getSpeechLevelDb(trackIndex, nowMs) {
  const phrase = Math.sin(nowMs / 900 + trackIndex * 1.7);
  const syllable = Math.sin(nowMs / 70 + trackIndex * 2.3);
  return Math.round(-25 + 11 * phrase + 5 * syllable);
}

function createSession(sessionId) {
  return {
    sessionId,
    number: 0,
    frameRate: '25',
    startFrameIndex: 0,
    endFrameIndex: 0,
    armedTracks: [],
    fileName: '',
  };
}

/** A bridge with its recorder, which speaks the bytes of docs/bridge-protocol.md. */
export function createSimulatedBridge({
  id = 'C4:7F:51:00:00:01',
  name = 'Bag bridge',
  rssi = -52,
  trackCount = 6,
  armedTracks = [1, 2],
} = {}) {
  const sequences = {state: 0, timecode: 0, meters: 0};
  let fileNumber = 25;
  const getFileName = () => `NR12_T${padNumber(fileNumber, 3)}.WAV`;
  let state = {
    transport: TRANSPORT.stopped,
    sampleRate: 48000,
    frameRate: '25',
    ledBrightness: 3,
    lcdBacklight: 'high',
    trackCount,
    armedTracks,
    recording: createSession(Math.floor(Math.random() * 2 ** 31)),
    fileName: getFileName(),
  };
  let playbackAnchor = null;
  let notify = null;
  let timers = [];

  const isRecording = () => state.transport === TRANSPORT.recording;
  const getGeneratorAnchor = () =>
    createTimeOfDayAnchor(state.frameRate, Date.now());

  function sendMessage(message) {
    if (!bridge.isSilent) {
      encodeMessage(message, sequences[message.type]++).forEach(
        bridge.sendPacket,
      );
    }
  }

  const sendState = () => sendMessage({type: 'state', ...state});

  function sendTimecode() {
    const isPlaying = state.transport === TRANSPORT.playing;
    const anchor = isPlaying ? playbackAnchor : getGeneratorAnchor();
    sendMessage({
      type: 'timecode',
      mode: isPlaying ? TIMECODE_MODE.playback : bridge.generatorMode,
      frameRate: anchor.frameRate,
      frameIndex: getFrameIndexAt(anchor, Date.now()),
    });
  }

  function sendMeters() {
    const levelsDb = Array.from({length: MAX_TRACK_COUNT}, (_, position) =>
      state.armedTracks.includes(position + 1)
        ? bridge.getLevelDb(position + 1, Date.now())
        : SILENCE_DB,
    );
    sendMessage({type: 'meters', levelsDb});
  }

  function updateState(changes) {
    state = {...state, ...changes};
    sendTimecode();
    sendState();
  }

  function startRecording() {
    fileNumber += 1;
    updateState({
      transport: TRANSPORT.recording,
      fileName: getFileName(),
      recording: {
        sessionId: state.recording.sessionId,
        number: state.recording.number + 1,
        frameRate: state.frameRate,
        startFrameIndex: getGeneratorAnchor().frameIndex,
        endFrameIndex: 0,
        armedTracks: state.armedTracks,
        fileName: getFileName(),
      },
    });
  }

  function stopTransport() {
    updateState({
      transport: TRANSPORT.stopped,
      recording: isRecording()
        ? {...state.recording, endFrameIndex: getGeneratorAnchor().frameIndex}
        : state.recording,
    });
  }

  function startPlayback() {
    const {startFrameIndex: frameIndex, frameRate} = state.recording;
    playbackAnchor = {frameIndex, frameRate, timestampMs: Date.now()};
    updateState({transport: TRANSPORT.playing});
  }

  function armTrack({track, isArmed}) {
    const otherTracks = state.armedTracks.filter(index => index !== track);
    updateState({armedTracks: isArmed ? [...otherTracks, track] : otherTracks});
  }

  const applySetting = ({type, value}) => updateState({[type]: value});
  const recordingHandlers = {
    stop: stopTransport,
    ledBrightness: applySetting,
    lcdBacklight: applySetting,
  };
  const idleHandlers = {
    ...recordingHandlers,
    record: startRecording,
    play: startPlayback,
    arm: armTrack,
    sampleRate: applySetting,
    frameRate: applySetting,
  };

  const bridge = {
    id,
    name,
    rssi,

    // The radio, which the fake BLE manager calls.
    startNotifications(listener) {
      notify = listener;
      timers = [
        setInterval(sendMeters, METER_INTERVAL_MS),
        setInterval(sendTimecode, TIMECODE_INTERVAL_MS),
        setInterval(sendState, STATE_INTERVAL_MS),
      ];
      sendTimecode();
      sendState();
    },
    stopNotifications() {
      notify = null;
      timers.forEach(timer => clearInterval(timer));
      timers = [];
    },
    receivePacket(packet) {
      const command = decodeCommand(packet);
      bridge.receivedCommands.push(command);
      if (!bridge.isIgnoringCommands) {
        const handlers = isRecording() ? recordingHandlers : idleHandlers;
        handlers[command.type]?.(command);
      }
    },

    // The recorder's own controls.
    startRecording,
    stopTransport,
    startPlayback,
    updateState,
    startNewSession: () =>
      updateState({
        transport: TRANSPORT.stopped,
        recording: createSession(state.recording.sessionId + 1),
      }),

    // Observation and faults.
    receivedCommands: [],
    generatorMode: TIMECODE_MODE.running,
    getLevelDb: getSpeechLevelDb,
    isSilent: false,
    isIgnoringCommands: false,
    sendPacket: packet => notify?.(packet),
  };
  return bridge;
}
