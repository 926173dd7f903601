import Timecode from 'smpte-timecode';
import {getFrameRateDefinition} from './frameRates';

/** En dashes, because the monospaced font joins hyphens into ligatures. */
export const NO_TIMECODE = '––:––:––:––';

const TIMECODE_PATTERN = /^(\d\d)[:.;]?(\d\d)[:.;]?(\d\d)[:.;]?(\d\d)$/;
export const SECONDS_PER_DAY = 24 * 60 * 60;
// Drop-frame skips 2 labels in 54 minutes of each hour.
const DROPPED_FRAMES_PER_DAY = 2 * 54 * 24;

/** Returns `{hours, minutes, seconds, frames}` without a range check, or null. */
export function splitTimecode(text) {
  const match = TIMECODE_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [hours, minutes, seconds, frames] = match.slice(1).map(Number);
  return {hours, minutes, seconds, frames};
}

export function convertToSeconds({hours, minutes, seconds}) {
  return hours * 3600 + minutes * 60 + seconds;
}

/** Returns the user-facing reason why `text` is invalid, or null if it is valid. */
export function getTimecodeError(text, frameRate) {
  const {label, timebase, isDropFrame} = getFrameRateDefinition(frameRate);
  const fields = splitTimecode(text);
  if (!fields) {
    return 'Type all eight digits: HH:MM:SS:FF.';
  }
  const {hours, minutes, seconds, frames} = fields;
  if (hours > 23) {
    return 'Hours go up to 23.';
  }
  if (minutes > 59) {
    return 'Minutes go up to 59.';
  }
  if (seconds > 59) {
    return 'Seconds go up to 59.';
  }
  if (frames >= timebase) {
    return `Frames go up to ${timebase - 1} at ${label}.`;
  }
  if (isDropFrame && seconds === 0 && frames < 2 && minutes % 10 !== 0) {
    return 'Drop-frame skips frames 00 and 01 in this minute.';
  }
  return null;
}

export function isValidTimecode(text, frameRate) {
  return getTimecodeError(text, frameRate) === null;
}

function createTimecode(value, frameRate) {
  const {numerator, denominator, isDropFrame} =
    getFrameRateDefinition(frameRate);
  return new Timecode(value, [numerator, denominator], isDropFrame);
}

/** Returns the frame index from midnight. Throws RangeError for invalid text. */
export function parseTimecode(text, frameRate) {
  if (!isValidTimecode(text, frameRate)) {
    throw new RangeError(
      `text must be a valid timecode at frameRate ${frameRate}, received "${text}"`,
    );
  }
  return createTimecode(splitTimecode(text), frameRate).frameCount;
}

export function getFramesPerDay(frameRate) {
  const {timebase, isDropFrame} = getFrameRateDefinition(frameRate);
  return (
    timebase * SECONDS_PER_DAY - (isDropFrame ? DROPPED_FRAMES_PER_DAY : 0)
  );
}

/** Maps any integer, negative ones included, into one timecode day. */
export function wrapFrameIndex(frameIndex, frameRate) {
  const framesPerDay = getFramesPerDay(frameRate);
  return ((frameIndex % framesPerDay) + framesPerDay) % framesPerDay;
}

/** Returns `HH:MM:SS:FF`, with colons at every rate. Wraps at midnight. */
export function formatTimecode(frameIndex, frameRate) {
  if (!Number.isInteger(frameIndex)) {
    throw new RangeError(
      `frameIndex must be an integer, received ${frameIndex}`,
    );
  }
  return createTimecode(wrapFrameIndex(frameIndex, frameRate), frameRate)
    .toString()
    .replace(';', ':');
}

/**
 * Returns the real time from `startTc` to `endTc` in seconds, across midnight
 * too, or null unless both are valid at `frameRate`.
 */
export function getDurationSeconds(startTc, endTc, frameRate) {
  if (
    !endTc ||
    !isValidTimecode(startTc, frameRate) ||
    !isValidTimecode(endTc, frameRate)
  ) {
    return null;
  }
  const {numerator, denominator} = getFrameRateDefinition(frameRate);
  const frameCount = wrapFrameIndex(
    parseTimecode(endTc, frameRate) - parseTimecode(startTc, frameRate),
    frameRate,
  );
  return (frameCount * denominator) / numerator;
}

/** True when a stored timecode of `take` does not exist at `frameRate`. */
export function hasInvalidTimecode(take, frameRate) {
  return [take.startTc, take.endTc].some(
    text => text && !isValidTimecode(text, frameRate),
  );
}

/** True when the end is more than 12 hours after the start, which means that it precedes the start. */
export function isEndBeforeStart({startTc, endTc}, frameRate) {
  return getDurationSeconds(startTc, endTc, frameRate) > SECONDS_PER_DAY / 2;
}
