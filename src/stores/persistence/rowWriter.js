import {getChangedRows} from './changedRows';
import {getRowKind, ROW_KINDS, splitIntoBatches} from './format';

function sortByWriteOrder(keys) {
  return ROW_KINDS.flatMap(kind =>
    keys.filter(key => getRowKind(key) === kind),
  );
}

/**
 * Returns `writeRows(state)`, which stores the difference from the previous call,
 * or from `storedState` at first. Calls must not overlap.
 * After a rejection, the next call also writes every row of the rejected one.
 */
export function createRowWriter(
  keyValueStorage,
  {storedState, damagedTakes, unreferencedKeys},
) {
  const unsavedRows = new Map(unreferencedKeys.map(key => [key, undefined]));
  let previousState = storedState;

  const serializeRows = keys =>
    Object.fromEntries(
      keys.map(key => [key, JSON.stringify(unsavedRows.get(key))]),
    );

  return async function writeRows(state) {
    getChangedRows(previousState, state, damagedTakes).forEach((row, key) =>
      unsavedRows.set(key, row),
    );
    previousState = state;

    const keys = [...unsavedRows.keys()];
    const keysToSet = keys.filter(key => unsavedRows.get(key) !== undefined);
    const keysToRemove = keys.filter(key => unsavedRows.get(key) === undefined);
    for (const batch of splitIntoBatches(sortByWriteOrder(keysToSet))) {
      await keyValueStorage.setMany(serializeRows(batch));
    }
    for (const batch of splitIntoBatches(keysToRemove)) {
      await keyValueStorage.removeMany(batch);
    }
    unsavedRows.clear();
  };
}
