import {DEFAULT_SETTINGS} from '../slices/settings';
import {
  createEmptyState,
  createRowKeys,
  FORMAT_VERSION,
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

function createReader(keyValueStorage) {
  const foundKeys = [];

  async function readRows(keys) {
    const rows = [];
    for (const batch of splitIntoBatches(keys)) {
      const jsonByKey = await keyValueStorage.getMany(batch);
      for (const key of batch) {
        const json = jsonByKey[key] ?? null;
        rows.push(parseRow(json));
        if (json !== null) {
          foundKeys.push(key);
        }
      }
    }
    return rows;
  }

  async function readValidRows(keys, isValid) {
    const rows = await readRows(keys);
    rows.forEach((row, index) => assertValidRow(keys[index], row, isValid));
    return rows;
  }

  return {foundKeys, readRows, readValidRows};
}

async function readIndex(reader) {
  const [index] = await reader.readRows([INDEX_KEY]);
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

async function readTakes(reader, rowKeys, dayRows) {
  const rows = await reader.readRows(
    dayRows.flatMap(({day, takeIds}) =>
      takeIds.map(takeId => rowKeys.take(day.id, takeId)),
    ),
  );
  const takes = {};
  const damagedTakes = [];
  let rowIndex = 0;
  for (const {day, takeIds} of dayRows) {
    const dayTakes = [];
    takeIds.forEach((takeId, index) => {
      const row = rows[rowIndex++];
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

async function readSlices(reader, {version, projectIds}) {
  const rowKeys = createRowKeys(version);
  const {readValidRows} = reader;

  const [settings] = await readValidRows([rowKeys.settings], isSettingsRow);
  const projectRows = await readValidRows(
    projectIds.map(rowKeys.project),
    isProjectRow,
  );
  const castRows = await readValidRows(
    projectIds.map(rowKeys.cast),
    isRecordList,
  );
  const abbreviationRows = await readValidRows(
    projectIds.map(rowKeys.abbreviations),
    isRecordList,
  );
  const documents = await readValidRows(
    projectRows.flatMap(row => row.documentIds).map(rowKeys.document),
    isRecord,
  );
  const dayIds = projectRows.flatMap(row => row.dayIds);
  const dayRows = await readValidRows(dayIds.map(rowKeys.day), isDayRow);
  const reports = await readValidRows(dayIds.map(rowKeys.report), isReportRow);
  const {takes, damagedTakes} = await readTakes(reader, rowKeys, dayRows);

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
 * Reads every row that the index references, directly or not.
 * Resolves `{version, state, damagedTakes, referencedKeys}`.
 * Each damaged take is `{dayId, takeId, index}`.
 */
export async function readStoredData(keyValueStorage) {
  const reader = createReader(keyValueStorage);
  const index = await readIndex(reader);
  const {state, damagedTakes} = await readSlices(reader, index);
  return {
    version: index.version,
    state,
    damagedTakes,
    referencedKeys: reader.foundKeys,
  };
}
