import {DEFAULT_SETTINGS} from '../slices/settings';
import {
  createEmptyState,
  createRowKeys,
  FORMAT_VERSION,
  getKeyPrefix,
  INDEX_KEY,
  splitIntoBatches,
} from './format';
import {LOAD_FAILURE, LoadError} from './LoadError';
import {
  isDayRow,
  isIndexRow,
  isProjectRow,
  isRecord,
  isRecordList,
  isReportRow,
  isSettingsRow,
  isTakeRow,
} from './rowValidation';

function parseRow(json) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function assertValidRow(key, row, isValid) {
  if (!isValid(row)) {
    throw new LoadError(
      LOAD_FAILURE.invalidData,
      `Row ${key} is missing or invalid`,
    );
  }
}

/** Resolves a Map from each of `keys` to its parsed row. */
async function readRows(keyValueStorage, keys) {
  const rowsByKey = new Map();
  for (const batch of splitIntoBatches(keys)) {
    const jsonByKey = await keyValueStorage.getMany(batch);
    batch.forEach(key => rowsByKey.set(key, parseRow(jsonByKey[key])));
  }
  return rowsByKey;
}

/** `foundKeys` collects the keys of the requested rows that exist. A missing row is null. */
function createRowLookup(rowsByKey) {
  const foundKeys = [];

  function getRow(key) {
    if (!rowsByKey.has(key)) {
      return null;
    }
    foundKeys.push(key);
    return rowsByKey.get(key);
  }

  function getValidRows(keys, isValid) {
    const rows = keys.map(getRow);
    rows.forEach((row, index) => assertValidRow(keys[index], row, isValid));
    return rows;
  }

  return {foundKeys, getRow, getValidRows};
}

async function readIndex(keyValueStorage) {
  const index = (await readRows(keyValueStorage, [INDEX_KEY])).get(INDEX_KEY);
  // A newer index can have any other fields, so its version is checked first.
  if (index?.version > FORMAT_VERSION) {
    throw new LoadError(
      LOAD_FAILURE.newerVersion,
      `Format version must be at most ${FORMAT_VERSION}, received ${index.version}`,
    );
  }
  assertValidRow(INDEX_KEY, index, isIndexRow);
  return index;
}

function buildTakes(lookup, rowKeys, dayRows) {
  const takes = {};
  const damagedTakes = [];
  for (const {day, takeIds} of dayRows) {
    const dayTakes = [];
    takeIds.forEach((takeId, index) => {
      const row = lookup.getRow(rowKeys.take(day.id, takeId));
      if (isTakeRow(row, day.id, takeId)) {
        dayTakes.push(row);
      } else {
        damagedTakes.push({dayId: day.id, takeId, index});
      }
    });
    // Immer skips a frozen array. Otherwise the first edit would freeze every take.
    takes[day.id] = Object.freeze(dayTakes);
  }
  return {takes, damagedTakes};
}

function buildSlices(lookup, {version, projectIds}) {
  const rowKeys = createRowKeys(version);
  const {getValidRows} = lookup;

  const [settings] = getValidRows([rowKeys.settings], isSettingsRow);
  const projectRows = getValidRows(
    projectIds.map(rowKeys.project),
    isProjectRow,
  );
  const castRows = getValidRows(projectIds.map(rowKeys.cast), isRecordList);
  const abbreviationRows = getValidRows(
    projectIds.map(rowKeys.abbreviations),
    isRecordList,
  );
  const documents = getValidRows(
    projectRows.flatMap(row => row.documentIds).map(rowKeys.document),
    isRecord,
  );
  const dayIds = projectRows.flatMap(row => row.dayIds);
  const dayRows = getValidRows(dayIds.map(rowKeys.day), isDayRow);
  const reports = getValidRows(dayIds.map(rowKeys.report), isReportRow);
  const {takes, damagedTakes} = buildTakes(lookup, rowKeys, dayRows);

  const state = {
    ...createEmptyState(),
    settings: {...DEFAULT_SETTINGS, ...settings},
    takes,
  };
  projectIds.forEach((projectId, index) => {
    state.projects[projectId] = projectRows[index].project;
    state.trackTemplates[projectId] = projectRows[index].trackTemplate;
    state.cast[projectId] = castRows[index];
    state.abbreviations[projectId] = abbreviationRows[index];
  });
  for (const document of documents) {
    state.documents[document.id] = document;
  }
  dayIds.forEach((dayId, index) => {
    state.days[dayId] = dayRows[index].day;
    if (reports[index]) {
      state.reports[dayId] = reports[index];
    }
  });
  return {state, damagedTakes};
}

/**
 * Reads the index, then all rows of its version in one pass. `keys` lists every key in storage.
 * Resolves `{version, state, damagedTakes, referencedKeys}`.
 * Each damaged take is `{dayId, takeId, index}`.
 */
export async function readStoredData(keyValueStorage, keys) {
  const index = await readIndex(keyValueStorage);
  const prefix = getKeyPrefix(index.version);
  const versionKeys = keys.filter(key => key.startsWith(prefix));
  const lookup = createRowLookup(await readRows(keyValueStorage, versionKeys));
  const {state, damagedTakes} = buildSlices(lookup, index);
  return {
    version: index.version,
    state,
    damagedTakes,
    referencedKeys: lookup.foundKeys.concat(INDEX_KEY),
  };
}
