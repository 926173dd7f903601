import {formatFrameRate, FRAME_RATES} from '../../../domain/frameRates';
import {formatSampleRate, SAMPLE_RATES} from '../../../domain/sampleRates';

export const FRAME_RATE_OPTIONS = FRAME_RATES.map(value => ({
  value,
  label: formatFrameRate(value),
}));

export const SAMPLE_RATE_OPTIONS = SAMPLE_RATES.map(value => ({
  value,
  label: formatSampleRate(value),
}));
