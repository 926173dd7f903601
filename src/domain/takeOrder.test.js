import fc from 'fast-check';
import {sortTakesByTimecode} from './takeOrder';
import {formatTimecode, getFramesPerDay} from './timecode';

const FRAMES_PER_HOUR = 25 * 3600;

const createTakes = timecodes =>
  timecodes.map((startTc, id) => ({id, startTc}));
const sortTimecodes = timecodes =>
  sortTakesByTimecode(createTakes(timecodes)).map(take => take.startTc);
const getSortedIds = timecodes =>
  sortTakesByTimecode(createTakes(timecodes)).map(take => take.id);
const toTimecodes = times => times.split(' ').map(time => `${time}:00:00`);

const frameIndexArbitrary = fc.nat(getFramesPerDay('25') - 1);

describe('sortTakesByTimecode', () => {
  it.each([
    ['a day shoot', '14:00 09:00 11:30', '09:00 11:30 14:00'],
    ['a night shoot', '23:52 00:04 23:56 00:00', '23:52 23:56 00:00 00:04'],
    ['a split day', '05:00 08:00 20:00 23:30', '05:00 08:00 20:00 23:30'],
    ['a midnight gap under 6 hours', '21:00 02:59', '21:00 02:59'],
    ['a midnight gap of 6 hours', '21:00 03:00', '03:00 21:00'],
    ['a day first logged before its largest gap', '00:10 23:50', '00:10 23:50'],
    [
      'a day whose largest gap is at midnight',
      '21:30 02:30 07:00 11:00 15:00 19:00',
      '02:30 07:00 11:00 15:00 19:00 21:30',
    ],
  ])('orders %s', (_title, loggedTimes, expectedTimes) => {
    expect(sortTimecodes(toTimecodes(loggedTimes))).toEqual(
      toTimecodes(expectedTimes),
    );
  });

  it('keeps logging order for equal timecodes', () => {
    expect(getSortedIds(toTimecodes('10:00 09:00 10:00'))).toEqual([1, 0, 2]);
  });

  it('puts takes without a timecode last, in logging order', () => {
    expect(getSortedIds(['', '23:00:00:00', '', '01:00:00:00'])).toEqual([
      1, 3, 0, 2,
    ]);
  });

  it('orders a frame number that a frame rate change made invalid', () => {
    expect(
      sortTimecodes(['10:00:01:00', '10:00:00:29', '10:00:00:23']),
    ).toEqual(['10:00:00:23', '10:00:00:29', '10:00:01:00']);
  });

  it('returns each take once and leaves its argument unchanged', () => {
    const timecodeArbitrary = fc.oneof(
      fc.string(),
      frameIndexArbitrary.map(frameIndex => formatTimecode(frameIndex, '25')),
    );
    fc.assert(
      fc.property(fc.array(timecodeArbitrary), timecodes => {
        const takes = Object.freeze(createTakes(timecodes));
        expect(sortTakesByTimecode(takes).sort((a, b) => a.id - b.id)).toEqual(
          takes,
        );
      }),
    );
  });

  it('keeps the order of a shoot of up to 16 hours that starts at any time', () => {
    const gapsArbitrary = fc.array(fc.nat(2 * FRAMES_PER_HOUR), {maxLength: 8});
    fc.assert(
      fc.property(frameIndexArbitrary, gapsArbitrary, (startFrame, gaps) => {
        const frameIndexes = [startFrame];
        gaps.forEach(gap => frameIndexes.push(frameIndexes.at(-1) + gap));
        const timecodes = frameIndexes.map(index =>
          formatTimecode(index, '25'),
        );
        expect(sortTimecodes(timecodes)).toEqual(timecodes);
      }),
    );
  });
});
