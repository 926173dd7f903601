import fc from 'fast-check';
import {FRAME_RATES} from './frameRates';
import {
  formatTimecode,
  getDurationSeconds,
  getFramesPerDay,
  getTimecodeError,
  parseTimecode,
} from './timecode';

describe('parseTimecode', () => {
  it.each([
    ['23.976', 86400],
    ['24', 86400],
    ['25', 90000],
    ['29.97DF', 107892],
    ['29.97ND', 108000],
    ['30', 108000],
  ])('counts one hour at %s as %i frames', (frameRate, expected) => {
    expect(parseTimecode('01:00:00:00', frameRate)).toBe(expected);
  });

  it.each(['10.00.00.12', '10:00:00;12', '10000012', ' 10:00:00:12\n'])(
    'parses %j',
    text => {
      expect(parseTimecode(text, '25')).toBe(900012);
    },
  );

  it('does not infer drop-frame from a semicolon', () => {
    expect(parseTimecode('01:00:00;00', '29.97ND')).toBe(108000);
  });

  it.each([
    ['00:00:59:29', 1799],
    ['00:01:00:02', 1800],
    ['00:01:59:29', 3597],
    ['00:02:00:02', 3598],
    ['00:09:59:29', 17981],
    ['00:10:00:00', 17982],
    ['00:10:00:01', 17983],
  ])('maps drop-frame %s to frame %i', (text, expected) => {
    expect(parseTimecode(text, '29.97DF')).toBe(expected);
  });

  it('rejects frame 25 at 25 fps', () => {
    expect(() => parseTimecode('10:00:00:25', '25')).toThrow(
      'received "10:00:00:25"',
    );
  });

  it('rejects an unknown frame rate', () => {
    expect(() => parseTimecode('10:00:00:00', '50')).toThrow('received 50');
  });
});

describe('getTimecodeError', () => {
  it.each([
    ['10:00:00', '25', 'Type all eight digits: HH:MM:SS:FF.'],
    ['24:00:00:00', '25', 'Hours go up to 23.'],
    ['10:60:00:00', '25', 'Minutes go up to 59.'],
    ['10:00:60:00', '25', 'Seconds go up to 59.'],
    ['10:00:00:25', '25', 'Frames go up to 24 at 25 fps.'],
    ['10:00:00:24', '23.976', 'Frames go up to 23 at 23.976 fps.'],
    [
      '10:01:00:01',
      '29.97DF',
      'Drop-frame skips frames 00 and 01 in this minute.',
    ],
  ])('explains why %s is invalid at %s', (text, frameRate, expected) => {
    expect(getTimecodeError(text, frameRate)).toBe(expected);
  });
});

describe.each(FRAME_RATES)('formatTimecode at %s', frameRate => {
  const frameIndexArbitrary = fc.nat(getFramesPerDay(frameRate) - 2);

  it('round-trips through parseTimecode', () => {
    fc.assert(
      fc.property(frameIndexArbitrary, frameIndex => {
        expect(
          parseTimecode(formatTimecode(frameIndex, frameRate), frameRate),
        ).toBe(frameIndex);
      }),
    );
  });

  it('sorts as text in frame order', () => {
    fc.assert(
      fc.property(frameIndexArbitrary, frameIndex => {
        expect(
          formatTimecode(frameIndex, frameRate) <
            formatTimecode(frameIndex + 1, frameRate),
        ).toBe(true);
      }),
    );
  });

  it('wraps at midnight', () => {
    expect(formatTimecode(getFramesPerDay(frameRate), frameRate)).toBe(
      '00:00:00:00',
    );
  });

  it('ends the day in second 23:59:59', () => {
    expect(formatTimecode(-1, frameRate)).toMatch(/^23:59:59:2\d$/);
  });
});

describe('getDurationSeconds', () => {
  it('measures across midnight', () => {
    expect(getDurationSeconds('23:59:30:00', '00:00:40:00', '25')).toBe(70);
  });

  it('uses the true frame rate', () => {
    expect(
      getDurationSeconds('01:00:00:00', '02:00:00:00', '23.976'),
    ).toBeCloseTo(3603.6);
  });

  it('returns null without an end timecode', () => {
    expect(getDurationSeconds('01:00:00:00', null, '25')).toBeNull();
  });

  it('returns null for a timecode that is invalid at the rate', () => {
    expect(getDurationSeconds('01:00:00:29', '01:01:00:00', '25')).toBeNull();
  });
});
