import {weakMapMemoize} from '@reduxjs/toolkit';

// Reducers keep the reference of an unchanged value, so these compare references.

/**
 * Returns the keys that were added, changed or removed. Memoized, because the
 * outdated flag, the row writer and the file cleaner compare the same slices.
 */
export const getChangedKeys = weakMapMemoize((previous, next) =>
  previous === next
    ? []
    : [
        ...Object.keys(next).filter(key => previous[key] !== next[key]),
        ...Object.keys(previous).filter(key => !(key in next)),
      ],
);

/** Returns the elements of `list` that `excludedList` does not contain. */
export function getDifference(list = [], excludedList = []) {
  const excluded = new Set(excludedList);
  return list.filter(element => !excluded.has(element));
}
