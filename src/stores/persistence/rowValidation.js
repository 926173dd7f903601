// Each function receives a parsed row, or undefined for a missing row or invalid JSON.

const isString = value => typeof value === 'string';

const isObject = value => typeof value === 'object' && value !== null;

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

export const isTakeRow = row =>
  isRecord(row) &&
  [row.scene, row.slate, row.startTc, row.fileName, row.note].every(isString) &&
  Number.isInteger(row.take) &&
  isListOf(row.tracks, isObject) &&
  isListOf(row.memos, isObject);
