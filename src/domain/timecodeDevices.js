import {formatCount, formatDuration, joinDetails} from './formats';
import {getFrameRateDefinition} from './frameRates';

const STALE_TIMEOUT_MS = 10_000;
const LOW_BATTERY_PERCENT = 20;

export function isDeviceStale(device, nowMs) {
  return nowMs - device.lastSeen >= STALE_TIMEOUT_MS;
}

/** `battery` is a percentage, or null for a device on external power. */
export function isBatteryLow(battery) {
  return battery !== null && battery <= LOW_BATTERY_PERCENT;
}

export function formatBattery(battery) {
  return battery === null ? 'DC in' : `${battery}%`;
}

export function formatLastSeen(device, nowMs) {
  const seconds = Math.floor((nowMs - device.lastSeen) / 1000);
  // A device that reports once a second is up to two seconds old at the next poll.
  if (seconds < 2) {
    return 'seen now';
  }
  if (seconds < 60) {
    return `seen ${seconds} s ago`;
  }
  return seconds < 3600
    ? `seen ${Math.floor(seconds / 60)} min ago`
    : `seen ${Math.floor(seconds / 3600)} h ago`;
}

/** `−3 frames`, `+12 s` or `+1:00:00`. Returns '' for an offset of 0 or null. */
export function formatOffset({offsetFrames, frameRate}) {
  if (!offsetFrames) {
    return '';
  }
  const sign = offsetFrames > 0 ? '+' : '−';
  const frameCount = Math.abs(offsetFrames);
  if (frameCount < 100) {
    return sign + formatCount(frameCount, 'frame');
  }
  const seconds = frameCount / getFrameRateDefinition(frameRate).timebase;
  return (
    sign + (seconds < 60 ? `${Math.round(seconds)} s` : formatDuration(seconds))
  );
}

/** `3 locked · 1 to check`. `frameRate` is the project's. */
export function summarizeDevices(devices, frameRate, nowMs) {
  const lockedCount = devices.filter(
    device => device.jamState === 'locked' && !isDeviceStale(device, nowMs),
  ).length;
  const warningCount = devices.filter(
    device =>
      isDeviceStale(device, nowMs) ||
      isBatteryLow(device.battery) ||
      device.frameRate !== frameRate ||
      Boolean(device.offsetFrames),
  ).length;
  return joinDetails(
    `${lockedCount} locked`,
    warningCount > 0 && `${warningCount} to check`,
  );
}
