import {
  formatLastSeen,
  formatOffset,
  isBatteryLow,
  isDeviceStale,
  summarizeDevices,
} from './timecodeDevices';

const buildDevice = fields => ({
  frameRate: '25',
  battery: 80,
  lastSeen: 0,
  jamState: 'locked',
  offsetFrames: 0,
  ...fields,
});

it.each([
  [9999, false],
  [10_000, true],
])('after %i ms of silence, isDeviceStale is %s', (nowMs, expected) => {
  expect(isDeviceStale(buildDevice(), nowMs)).toBe(expected);
});

it.each([
  [20, true],
  [21, false],
  [null, false],
])('for a battery of %s, isBatteryLow is %s', (battery, expected) => {
  expect(isBatteryLow(battery)).toBe(expected);
});

it.each([
  [1999, 'seen now'],
  [45_000, 'seen 45 s ago'],
  [60_000, 'seen 1 min ago'],
  [7_200_000, 'seen 2 h ago'],
])('formats %i ms of silence as "%s"', (nowMs, expected) => {
  expect(formatLastSeen(buildDevice(), nowMs)).toBe(expected);
});

it.each([
  [0, ''],
  [null, ''],
  [1, '+1 frame'],
  [-3, '−3 frames'],
  [300, '+12 s'],
  [-90_000, '−1:00:00'],
])('formats an offset of %s frames as "%s"', (offsetFrames, expected) => {
  expect(formatOffset(buildDevice({offsetFrames}))).toBe(expected);
});

it('counts locked devices and devices with a warning', () => {
  const devices = [
    {},
    {battery: 5},
    {lastSeen: -10_000},
    {jamState: 'off', offsetFrames: 2},
    {jamState: 'off', frameRate: '24'},
  ].map(buildDevice);
  expect(summarizeDevices(devices, '25', 0)).toBe('2 locked · 4 to check');
});
