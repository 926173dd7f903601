import {getDifference} from '../changes';
import {readCloudTokens} from './cloudTokens';
import {
  createEmptyState,
  FORMAT_VERSION,
  getRowKind,
  INDEX_KEY,
} from './format';
import {LOAD_FAILURE, LoadError} from './LoadError';
import {MIGRATIONS} from './migrations';
import {readStoredData} from './rowReader';

// An interrupted first write can leave take rows, but no project row without the index.
function isFreshInstall(keys) {
  return (
    !keys.includes(INDEX_KEY) &&
    !keys.some(key => getRowKind(key) === 'project')
  );
}

function migrateState(state, version) {
  try {
    return MIGRATIONS.slice(version - 1).reduce(
      (migratedState, migrate) => migrate(migratedState),
      state,
    );
  } catch (error) {
    throw new LoadError(
      LOAD_FAILURE.migrationFailed,
      `Migration from format version ${version} failed: ${error.message}`,
    );
  }
}

function failInterruptedUploads(reports) {
  const failedEntries = Object.entries(reports)
    .filter(([, report]) => report.uploadState === 'uploading')
    .map(([dayId, report]) => [
      dayId,
      {...report, uploadState: 'failed', error: 'The upload was interrupted'},
    ]);
  return {...reports, ...Object.fromEntries(failedEntries)};
}

async function restoreCloudTokens(settings, secureStorage) {
  if (!settings.cloudConnected) {
    return settings;
  }
  const cloudTokens = await readCloudTokens(secureStorage);
  return {...settings, cloudTokens, cloudConnected: cloudTokens !== null};
}

function getKeysToRemove(keys, {version, damagedTakes, referencedKeys}) {
  if (damagedTakes.length > 0) {
    return [];
  }
  if (version < FORMAT_VERSION) {
    return getDifference(keys, [INDEX_KEY]);
  }
  return referencedKeys.length === keys.length
    ? []
    : getDifference(keys, referencedKeys);
}

/**
 * Reads the persisted slices and writes nothing. Resolves:
 * - `state`: the slices for the store.
 * - `storedState`: the slices that storage holds in the current format version.
 * - `damagedTakes`: the takes that `state` omits because their rows are invalid.
 * - `unreferencedKeys`: the rows to remove once `state` is stored.
 */
export async function loadState({keyValueStorage, secureStorage}) {
  const keys = await keyValueStorage.getAllKeys();
  if (isFreshInstall(keys)) {
    return {
      state: createEmptyState(),
      storedState: createEmptyState(),
      damagedTakes: [],
      unreferencedKeys: [],
    };
  }

  const stored = await readStoredData(keyValueStorage, keys);
  const state = migrateState(stored.state, stored.version);
  return {
    state: {
      ...state,
      reports: failInterruptedUploads(state.reports),
      settings: await restoreCloudTokens(state.settings, secureStorage),
    },
    storedState: stored.version === FORMAT_VERSION ? state : createEmptyState(),
    damagedTakes: stored.damagedTakes,
    unreferencedKeys: getKeysToRemove(keys, stored),
  };
}
