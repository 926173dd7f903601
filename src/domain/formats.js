const numberFormat = new Intl.NumberFormat('en-US');

/** `1208` → `1,208`. */
export function formatNumber(value) {
  return numberFormat.format(value);
}

/** `1 take`, `1,208 takes`. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function padNumber(value, digitCount) {
  return String(value).padStart(digitCount, '0');
}

/** `1:42`, or `1:01:42` from one hour. Rounds to the nearest second. */
export function formatDuration(durationSeconds) {
  const totalSeconds = Math.round(durationSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60, 2);
  return hours > 0
    ? `${hours}:${padNumber(minutes, 2)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** `12 / A / 3`. An empty scene or slate is omitted. */
export function formatTakeLabel({scene, slate, take}, separator = ' / ') {
  return [scene, slate, String(take)].filter(Boolean).join(separator);
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
