// Levels are in dBFS. A meter is `{levelDb, peakDb, peakTimestampMs}`.

export const METER_FLOOR_DB = -60;
const PEAK_HOLD_MS = 2000;

/** Returns a meter for each of `levelsDb`. A peak is held for PEAK_HOLD_MS. */
export function updateMeters(meters, levelsDb, nowMs) {
  return levelsDb.map((levelDb, index) => {
    const meter = meters[index];
    const isPeakHeld =
      meter !== undefined &&
      meter.peakDb > levelDb &&
      nowMs - meter.peakTimestampMs < PEAK_HOLD_MS;
    return isPeakHeld
      ? {...meter, levelDb}
      : {levelDb, peakDb: levelDb, peakTimestampMs: nowMs};
  });
}

/** Returns the position of `levelDb` on the scale, from 0 to 100. */
export function getMeterPercent(levelDb) {
  return Math.max(0, 100 * (1 - levelDb / METER_FLOOR_DB));
}
