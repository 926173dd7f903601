// Reducers keep the reference of an unchanged value, so these compare references.

/** Returns the keys that were added, changed or removed. */
export function getChangedKeys(previous, next) {
  if (previous === next) {
    return [];
  }
  return [
    ...Object.keys(next).filter(key => previous[key] !== next[key]),
    ...Object.keys(previous).filter(key => !(key in next)),
  ];
}

/** Returns the elements of `list` that `excludedList` does not contain. */
export function getDifference(list = [], excludedList = []) {
  const excluded = new Set(excludedList);
  return list.filter(element => !excluded.has(element));
}
