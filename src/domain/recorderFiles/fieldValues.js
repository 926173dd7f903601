import {isExists} from 'date-fns/isExists';
import {convertToSeconds} from '../timecode';

// Parsers for the values that WAV metadata and CSV cells have in common.

const FRAME_RATE_PATTERN = /^(\d+(?:[.,]\d+)?)(?:\/([1-9]\d*))?(.*)$/;
const DROP_FRAME_PATTERN = /^\W*(?:fps\W*)?d/i;
const RATE_TOLERANCE = 0.01;

/**
 * Accepts `24000/1001 NDF`, `023.976-ND`, `23.97 ND` and `29.97DF`. Returns one of
 * FRAME_RATES, a rate that no project can have (`50`, `30DF`), or null.
 */
export function parseFrameRate(text) {
  const match = FRAME_RATE_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, numerator, denominator = '1', suffix] = match;
  const rate = Number(numerator.replace(',', '.')) / Number(denominator);
  const isDropFrame = DROP_FRAME_PATTERN.test(suffix);
  if (Math.abs(rate - 23.976) < RATE_TOLERANCE) {
    return '23.976';
  }
  if (Math.abs(rate - 29.97) < RATE_TOLERANCE) {
    return isDropFrame ? '29.97DF' : '29.97ND';
  }
  return rate > 0
    ? `${Number(rate.toFixed(3))}${isDropFrame ? 'DF' : ''}`
    : null;
}

/** Accepts year, month and day with any separator. Returns `YYYY-MM-DD` or null. */
export function parseDate(text) {
  const [, year, month, day] = /^(\d{4})\D(\d\d)\D(\d\d)/.exec(text) ?? [];
  return isExists(Number(year), month - 1, Number(day))
    ? `${year}-${month}-${day}`
    : null;
}

/** Accepts hours, minutes and seconds with any separator. Returns the seconds since midnight, or null. */
export function parseClockSeconds(text) {
  const match = /^([01]\d|2[0-3])\D([0-5]\d)\D([0-5]\d)/.exec(text);
  if (!match) {
    return null;
  }
  const [hours, minutes, seconds] = match.slice(1).map(Number);
  return convertToSeconds({hours, minutes, seconds});
}

/** Accepts a spreadsheet's number formats (`12.0`, `1.2E+01`) and full-width digits. Returns null for other text. */
export function parseWholeNumber(text) {
  const value = text === '' ? NaN : Number(text.normalize('NFKC'));
  return Number.isInteger(value) ? value : null;
}

/**
 * Returns `{take, note}`; `take` is null when `takeText` has no number.
 * A take's number cannot hold a suffix, so a text such as `3PU` is added to the note.
 */
export function parseTakeAndNote(takeText, note) {
  const take = parseWholeNumber(takeText.replace(/^(?:take|tk|t)/i, ''));
  const digits = /\d+/.exec(takeText)?.[0];
  return take === null && digits
    ? {take: Number(digits), note: `Take ${takeText}. ${note}`.trim()}
    : {take, note};
}
