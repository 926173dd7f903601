/** In hertz. */
export const SAMPLE_RATES = [44100, 48000, 96000];

export function formatSampleRate(sampleRate) {
  return `${sampleRate / 1000} kHz`;
}
