import {formatCount, formatDuration, formatTakeLabel} from './formats';

it.each([
  [0, '0 takes'],
  [1, '1 take'],
  [1208, '1,208 takes'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'take')).toBe(expected);
});

it.each([
  [4, '0:04'],
  [59.6, '1:00'],
  [3702, '1:01:42'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it('omits an empty slate from a take label', () => {
  expect(formatTakeLabel({scene: 'A101', slate: '', take: 2})).toBe('A101 / 2');
});
