import {padNumber} from './formats';
import {getFrameRateDefinition} from './frameRates';
import {
  formatTimecode,
  getFramesPerDay,
  isValidTimecode,
  parseTimecode,
  splitTimecode,
  wrapFrameIndex,
} from './timecode';

// An anchor is `{frameIndex, frameRate, timestampMs}`: the frame that a
// generator showed when `Date.now()` was `timestampMs`.

const FIRST_FRAME_AFTER_DROP = 2;

function convertMsToFrames(durationMs, frameRate) {
  const {numerator, denominator} = getFrameRateDefinition(frameRate);
  return (durationMs * numerator) / (denominator * 1000);
}

/** Counts on from `anchor` at the true rate, and wraps at midnight. */
export function getFrameIndexAt({frameIndex, frameRate, timestampMs}, nowMs) {
  const elapsedFrames = convertMsToFrames(nowMs - timestampMs, frameRate);
  return wrapFrameIndex(frameIndex + Math.floor(elapsedFrames), frameRate);
}

/** Returns the milliseconds from the start of the current frame to `nowMs`. */
export function getFramePhaseMs({frameRate, timestampMs}, nowMs) {
  const elapsedFrames = convertMsToFrames(nowMs - timestampMs, frameRate);
  const frameFraction = elapsedFrames - Math.floor(elapsedFrames);
  return Math.round(frameFraction / convertMsToFrames(1, frameRate));
}

/**
 * Returns the number of frames by which `anchor` is ahead of `referenceAnchor`,
 * across midnight too, or null when their rates differ.
 */
export function getOffsetFrames(anchor, referenceAnchor) {
  const {frameIndex, frameRate, timestampMs} = referenceAnchor;
  if (anchor.frameRate !== frameRate) {
    return null;
  }
  const offsetFrames =
    anchor.frameIndex -
    frameIndex +
    Math.round(convertMsToFrames(timestampMs - anchor.timestampMs, frameRate));
  const halfDay = getFramesPerDay(frameRate) / 2;
  return wrapFrameIndex(offsetFrames + halfDay, frameRate) - halfDay;
}

/** Returns the valid timecode at `frameRate` for a second and a `fraction` of it, from 0 to below 1. */
function buildTimecode({hours, minutes, seconds, fraction}, frameRate) {
  const formatFields = frames =>
    [hours, minutes, seconds, frames]
      .map(value => padNumber(value, 2))
      .join(':');
  const text = formatFields(
    Math.floor(fraction * getFrameRateDefinition(frameRate).timebase),
  );
  return isValidTimecode(text, frameRate)
    ? text
    : formatFields(FIRST_FRAME_AFTER_DROP);
}

/**
 * Returns the timecode of `anchor` at `nowMs`. At another `frameRate` the
 * second is kept and the frame is scaled, so the result is valid at that rate.
 */
export function getTimecodeAt(anchor, nowMs, frameRate = anchor.frameRate) {
  const text = formatTimecode(getFrameIndexAt(anchor, nowMs), anchor.frameRate);
  if (frameRate === anchor.frameRate) {
    return text;
  }
  const {frames, ...fields} = splitTimecode(text);
  const {timebase} = getFrameRateDefinition(anchor.frameRate);
  // The middle of the frame, so that an equal timebase keeps the frame number.
  const fraction = (frames + 0.5) / timebase;
  return buildTimecode({...fields, fraction}, frameRate);
}

/** Throws RangeError when `text` is invalid at `frameRate`. */
export function createAnchor(text, frameRate, timestampMs) {
  return {frameIndex: parseTimecode(text, frameRate), frameRate, timestampMs};
}

/** Copies the local time of day at `timestampMs`, as a generator does when it is set. */
export function createTimeOfDayAnchor(frameRate, timestampMs) {
  const date = new Date(timestampMs);
  const text = buildTimecode(
    {
      hours: date.getHours(),
      minutes: date.getMinutes(),
      seconds: date.getSeconds(),
      fraction: date.getMilliseconds() / 1000,
    },
    frameRate,
  );
  return createAnchor(text, frameRate, timestampMs);
}
