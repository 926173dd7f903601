import {DEFAULT_SETTINGS} from '../slices/settings';
import {MIGRATIONS} from './migrations';

// docs/storage.md describes the rows.

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** The only key without a version prefix. Its row is `{version, projectIds}`. */
export const INDEX_KEY = 'index';

// SQLite on Android 7 to 11 binds at most 999 variables, one for each key.
const MAX_KEYS_PER_CALL = 500;

/** The version prefix lets a migration write its rows beside the previous ones. */
export const getKeyPrefix = version => `v${version}/`;

export function createRowKeys(version) {
  const prefix = getKeyPrefix(version);
  return {
    settings: `${prefix}settings`,
    project: projectId => `${prefix}project/${projectId}`,
    cast: projectId => `${prefix}cast/${projectId}`,
    abbreviations: projectId => `${prefix}abbreviations/${projectId}`,
    document: documentId => `${prefix}document/${documentId}`,
    day: dayId => `${prefix}day/${dayId}`,
    report: dayId => `${prefix}report/${dayId}`,
    take: (dayId, takeId) => `${prefix}take/${dayId}/${takeId}`,
  };
}

export function getRowKind(key) {
  return key === INDEX_KEY ? INDEX_KEY : key.split('/')[1];
}

/** Only the first batch can be partial, so the final keys share one transaction. */
export function splitIntoBatches(keys) {
  const batches = [];
  for (let end = keys.length; end > 0; end -= MAX_KEYS_PER_CALL) {
    batches.unshift(keys.slice(Math.max(0, end - MAX_KEYS_PER_CALL), end));
  }
  return batches;
}

export function createEmptyState() {
  return {
    abbreviations: {},
    cast: {},
    days: {},
    documents: {},
    projects: {},
    reports: {},
    settings: {...DEFAULT_SETTINGS},
    takes: {},
    trackTemplates: {},
  };
}
