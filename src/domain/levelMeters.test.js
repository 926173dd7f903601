import {getMeterPercent, updateMeters} from './levelMeters';

const METERS = updateMeters([], [-10], 0);

it('holds a peak while the level falls', () => {
  expect(updateMeters(METERS, [-30], 1999)).toMatchObject([
    {levelDb: -30, peakDb: -10},
  ]);
});

it('releases a peak after 2 s', () => {
  expect(updateMeters(METERS, [-30], 2000)).toMatchObject([{peakDb: -30}]);
});

it('raises a peak at once', () => {
  expect(updateMeters(METERS, [-3], 50)).toMatchObject([{peakDb: -3}]);
});

it.each([
  [-255, 0],
  [-60, 0],
  [-30, 50],
  [0, 100],
])('draws %i dBFS at %i percent', (levelDb, expectedPercent) => {
  expect(getMeterPercent(levelDb)).toBe(expectedPercent);
});
