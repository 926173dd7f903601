// Each function receives a parsed row: null if it is missing, undefined if its JSON is invalid.

const isString = value => typeof value === 'string';

const isListOf = (value, isElement) =>
  Array.isArray(value) && value.every(isElement);

export const isRecord = row => isString(row?.id);

export const isRecordList = row => isListOf(row, isRecord);

export const isIndexRow = row =>
  Number.isInteger(row?.version) &&
  row.version >= 1 &&
  isListOf(row.projectIds, isString);

export const isSettingsRow = row => isListOf(row?.menuTabs, isString);

export const isProjectRow = row =>
  isRecord(row?.project) &&
  isRecordList(row.trackTemplate) &&
  isListOf(row.dayIds, isString) &&
  isListOf(row.documentIds, isString);

export const isDayRow = row =>
  isRecord(row?.day) && isListOf(row.takeIds, isString);

/** A day without a report has no report row. */
export const isReportRow = row => row === null || isRecord(row);

// Checks that fields exist, not their values: a stricter check could hide a take that the app itself stored.
export const isTakeRow = (row, dayId, takeId) =>
  row?.id === takeId &&
  row.dayId === dayId &&
  'scene' in row &&
  'slate' in row &&
  'take' in row &&
  'startTc' in row &&
  'fileName' in row &&
  'note' in row &&
  Array.isArray(row.tracks) &&
  Array.isArray(row.memos);
