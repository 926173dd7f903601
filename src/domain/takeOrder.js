import {convertToSeconds, splitTimecode} from './timecode';

// A position counts 100 units a second, so that every two-digit frame number
// sorts correctly, including one that is invalid at the project's frame rate.
const UNITS_PER_SECOND = 100;
const UNITS_PER_HOUR = 3600 * UNITS_PER_SECOND;
const UNITS_PER_DAY = 24 * UNITS_PER_HOUR;
const MAX_MIDNIGHT_GAP = 6 * UNITS_PER_HOUR;

function getPosition(startTc) {
  const fields = splitTimecode(startTc ?? '');
  if (!fields) {
    return null;
  }
  return convertToSeconds(fields) * UNITS_PER_SECOND + fields.frames;
}

/** Returns the index in the ascending `positions` at which the day starts. */
function findStartIndex(positions, firstLoggedPosition) {
  let largestGap = 0;
  let indexAfterLargestGap = 0;
  for (let index = 1; index < positions.length; index += 1) {
    const gap = positions[index] - positions[index - 1];
    if (gap > largestGap) {
      largestGap = gap;
      indexAfterLargestGap = index;
    }
  }
  const midnightGap = positions[0] + UNITS_PER_DAY - positions.at(-1);
  const crossesMidnight =
    midnightGap < MAX_MIDNIGHT_GAP &&
    midnightGap < largestGap &&
    firstLoggedPosition >= positions[indexAfterLargestGap];
  return crossesMidnight ? indexAfterLargestGap : 0;
}

/**
 * Returns a new array ordered by start timecode, across midnight for a night
 * shoot. `takes` must be in logging order, which also orders equal timecodes
 * and the takes without one, which come last.
 */
export function sortTakesByTimecode(takes) {
  const timedEntries = [];
  const untimedTakes = [];
  for (const take of takes) {
    const position = getPosition(take.startTc);
    if (position === null) {
      untimedTakes.push(take);
    } else {
      timedEntries.push({take, position, loggingIndex: timedEntries.length});
    }
  }
  if (timedEntries.length === 0) {
    return untimedTakes;
  }

  const firstLoggedPosition = timedEntries[0].position;
  timedEntries.sort(
    (a, b) => a.position - b.position || a.loggingIndex - b.loggingIndex,
  );
  const startIndex = findStartIndex(
    timedEntries.map(entry => entry.position),
    firstLoggedPosition,
  );
  const timedTakes = timedEntries.map(entry => entry.take);
  return [
    ...timedTakes.slice(startIndex),
    ...timedTakes.slice(0, startIndex),
    ...untimedTakes,
  ];
}
