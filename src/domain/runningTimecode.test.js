import fc from 'fast-check';
import {FRAME_RATES} from './frameRates';
import {
  createAnchor,
  createTimeOfDayAnchor,
  getOffsetFrames,
  getTimecodeAt,
} from './runningTimecode';
import {isValidTimecode} from './timecode';

const HOUR_MS = 60 * 60 * 1000;
const getLocalTimeMs = (...time) => new Date(2027, 0, 9, ...time).getTime();

describe('getTimecodeAt', () => {
  it.each([
    ['23.976', '18:59:56:09'],
    ['24', '19:00:00:00'],
    ['25', '19:00:00:00'],
    ['29.97DF', '19:00:00:00'],
    ['29.97ND', '18:59:56:12'],
    ['30', '19:00:00:00'],
  ])('counts one hour from 18:00:00:00 at %s to %s', (frameRate, expected) => {
    const anchor = createAnchor('18:00:00:00', frameRate, 0);
    expect(getTimecodeAt(anchor, HOUR_MS)).toBe(expected);
  });

  it('wraps at midnight', () => {
    const anchor = createAnchor('23:59:59:24', '25', 0);
    expect(getTimecodeAt(anchor, 40)).toBe('00:00:00:00');
  });

  it.each([
    ['10:00:00:29', '30', '25', '10:00:00:24'],
    ['10:00:00:23', '24', '23.976', '10:00:00:23'],
    ['10:01:00:00', '25', '29.97DF', '10:01:00:02'],
  ])('converts %s from %s to %s as %s', (text, from, to, expected) => {
    expect(getTimecodeAt(createAnchor(text, from, 0), 0, to)).toBe(expected);
  });

  it('returns a valid timecode at any requested rate', () => {
    const anyFrameRate = fc.constantFrom(...FRAME_RATES);
    const anyAnchor = fc.record({
      frameIndex: fc.nat(),
      frameRate: anyFrameRate,
      timestampMs: fc.nat(),
    });
    fc.assert(
      fc.property(anyAnchor, fc.nat(), anyFrameRate, (anchor, nowMs, rate) => {
        const text = getTimecodeAt(anchor, nowMs, rate);
        expect(isValidTimecode(text, rate)).toBe(true);
      }),
    );
  });
});

describe('createTimeOfDayAnchor', () => {
  function readTimeOfDay(frameRate, nowMs) {
    return getTimecodeAt(createTimeOfDayAnchor(frameRate, nowMs), nowMs);
  }

  it.each(FRAME_RATES)('gives 18:00:00:00 at 18:00:00 at %s', frameRate => {
    expect(readTimeOfDay(frameRate, getLocalTimeMs(18))).toBe('18:00:00:00');
  });

  it('converts milliseconds to frames', () => {
    expect(readTimeOfDay('25', getLocalTimeMs(9, 5, 7, 999))).toBe(
      '09:05:07:24',
    );
  });

  it('skips the frames that drop-frame omits', () => {
    expect(readTimeOfDay('29.97DF', getLocalTimeMs(18, 1))).toBe('18:01:00:02');
  });
});

describe('getOffsetFrames', () => {
  const reference = createAnchor('00:00:00:01', '25', 0);

  it.each([
    ['00:00:00:04', 0, 3],
    ['23:59:59:24', 0, -2],
    ['00:00:02:01', 2000, 0],
  ])('gives %s at %i ms an offset of %i', (text, timestampMs, expected) => {
    const anchor = createAnchor(text, '25', timestampMs);
    expect(getOffsetFrames(anchor, reference)).toBe(expected);
  });

  it('returns null for another frame rate', () => {
    const anchor = createAnchor('00:00:00:01', '24', 0);
    expect(getOffsetFrames(anchor, reference)).toBeNull();
  });
});
