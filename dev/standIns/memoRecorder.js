import {createMemoRecorder} from '../../src/services/memoRecorder';
import {createFakeSound} from '../../test/fakes/sound';

const M4A_MIME_TYPE = 'audio/mp4';
const SILENCE_DB = -160;
// 170 ms at 48 kHz, which covers the interval between two progress events.
const ANALYSER_SAMPLE_COUNT = 8192;

async function startCapture() {
  const stream = await navigator.mediaDevices.getUserMedia({audio: true});
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, {fftSize: ANALYSER_SAMPLE_COUNT});
  context.createMediaStreamSource(stream).connect(analyser);
  // Firefox cannot write MPEG-4.
  const recorder = new MediaRecorder(stream, {
    mimeType: MediaRecorder.isTypeSupported(M4A_MIME_TYPE) ? M4A_MIME_TYPE : '',
  });
  const recordedBlob = new Promise(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  recorder.start();

  return {
    getLevelDb() {
      const samples = new Float32Array(ANALYSER_SAMPLE_COUNT);
      analyser.getFloatTimeDomainData(samples);
      const peak = Math.max(...samples.map(Math.abs));
      return Math.max(SILENCE_DB, 20 * Math.log10(peak));
    },
    async stop() {
      recorder.stop();
      const blob = await recordedBlob;
      stream.getTracks().forEach(track => track.stop());
      await context.close();
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}

async function startPlayback(bytes) {
  const context = new AudioContext();
  const buffer = await context.decodeAudioData(new Uint8Array(bytes).buffer);
  const source = new AudioBufferSourceNode(context, {buffer});
  source.connect(context.destination);
  source.start();
  return {durationMs: buffer.duration * 1000, stop: () => context.close()};
}

/** The memo recorder over the browser's microphone and speaker. */
export function createPreviewMemoRecorder({faults, fileSystem}) {
  const sound = createFakeSound({
    fileSystem,
    device: {startCapture, startPlayback},
  });
  faults.registerFault('phoneCall', 'Phone call takes the microphone', isOn => {
    sound.isMicrophoneBusy = isOn;
    if (isOn) {
      sound.interruptRecording();
    }
  });
  return createMemoRecorder(sound);
}
