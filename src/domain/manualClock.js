const LIFETIME_MS = 18 * 60 * 60 * 1000;

/** `manualClock` is the anchor that the user set by hand. */
export function getManualClockExpiryMs(manualClock) {
  return manualClock.timestampMs + LIFETIME_MS;
}

/** Returns `manualClock`, or null when it is null or has expired at `nowMs`. */
export function getUnexpiredManualClock(manualClock, nowMs) {
  return manualClock && nowMs < getManualClockExpiryMs(manualClock)
    ? manualClock
    : null;
}
