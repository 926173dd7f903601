import {getChangedRows} from './changedRows';
import {getRowKind, splitIntoBatches} from './format';

// A write of several batches can be interrupted, so each row follows the rows that it
// references, and a report is flagged before any edit that outdates it is stored.
const WRITE_ORDER = [
  'outdatedReport',
  'cast',
  'abbreviations',
  'take',
  'document',
  'day',
  'report',
  'project',
  'settings',
  'index',
];

function getKeysInWriteOrder(rows) {
  const keysByKind = new Map(WRITE_ORDER.map(kind => [kind, []]));
  rows.forEach((row, key) => {
    const kind = getRowKind(key);
    const isOutdatedReport = kind === 'report' && row.isOutdated;
    keysByKind.get(isOutdatedReport ? 'outdatedReport' : kind).push(key);
  });
  return [...keysByKind.values()].flat();
}

/**
 * Returns `writeRows(state)`, which stores the difference from the previous call,
 * or from `storedState` at first. Calls must not overlap.
 * After a rejection, the next call also writes the rows that the rejected one did not.
 * Once `isSuperseded(state)` is true, the remaining removals are left to the next call.
 */
export function createRowWriter(
  keyValueStorage,
  {storedState, damagedTakes, unreferencedKeys},
  isSuperseded = () => false,
) {
  const rowsToSet = new Map();
  const keysToRemove = new Set(unreferencedKeys);
  let previousState = storedState;

  function queueRow(row, key) {
    if (row === undefined) {
      rowsToSet.delete(key);
      keysToRemove.add(key);
    } else {
      rowsToSet.set(key, row);
      keysToRemove.delete(key);
    }
  }

  async function setRows() {
    for (const keys of splitIntoBatches(getKeysInWriteOrder(rowsToSet))) {
      await keyValueStorage.setMany(
        Object.fromEntries(
          keys.map(key => [key, JSON.stringify(rowsToSet.get(key))]),
        ),
      );
      keys.forEach(key => rowsToSet.delete(key));
    }
  }

  async function removeRows(state) {
    for (const keys of splitIntoBatches([...keysToRemove])) {
      if (isSuperseded(state)) {
        return;
      }
      await keyValueStorage.removeMany(keys);
      keys.forEach(key => keysToRemove.delete(key));
    }
  }

  return async function writeRows(state) {
    getChangedRows(previousState, state, damagedTakes).forEach(queueRow);
    previousState = state;
    await setRows();
    try {
      await removeRows(state);
    } catch {
      // The state is stored, so its deleted files can free a full disk. The next call retries.
    }
  };
}
