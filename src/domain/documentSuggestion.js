import {MAX_NAME_LENGTH} from '../constants/limits';

const DEFAULT_TITLE = 'Untitled';
const CALL_SHEET_PATTERN = /call[ .-]?sheet|\bcs(?![a-z])/i;
// Sides are the script pages of one day.
const SIDES_PATTERN = /\bsides(?![a-z])/i;
// `Day 12`, `D12`, `SD12` (shoot day), `CS12` or `Call sheet #12`.
const DAY_NUMBER_PATTERN =
  /\b(?:day[ #.-]*|s?d|cs|call[ .-]?sheet ?#)(\d{1,4})(?!\d)/i;
const DATE_PATTERN = /(\d{4})[ .-]?(\d{2})[ .-]?(\d{2})/;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function createTitle(fileName) {
  return fileName
    .normalize()
    .replace(/\.pdf$/i, '')
    .replace(/[_\s]+/g, ' ')
    .slice(0, MAX_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, '')
    .trim();
}

// Tomorrow's call sheet often arrives before its day is added. It then gets no day, rather than a wrong one.
function findDay(title, days) {
  const dayNumber = title.match(DAY_NUMBER_PATTERN)?.[1];
  if (dayNumber) {
    return days.find(day => day.dayNumber === Number(dayNumber));
  }
  // The date in the name of a full script is its revision date.
  if (!CALL_SHEET_PATTERN.test(title) && !SIDES_PATTERN.test(title)) {
    return undefined;
  }
  const date = title.match(DATE_PATTERN)?.slice(1).join('-');
  return days.find(day => (date ? day.date === date : day.isCurrent));
}

/** Returns the `{title, kind, dayId}` that a picked file's name implies. `fileName` can be null. */
export function suggestDocumentFields(fileName, days) {
  const title = createTitle(fileName ?? '') || DEFAULT_TITLE;
  return {
    title,
    kind: CALL_SHEET_PATTERN.test(title) ? 'callsheet' : 'script',
    dayId: findDay(title, days)?.id ?? null,
  };
}
