import {removeWavExtension} from '../wavFileName';

// A number, or a run of characters that are neither digits nor separators.
const TOKEN_PATTERN = /\d+|[^\d\s\-_./]+/g;

/** Equal for scene `12A`, scene `012-a`, and scene `12` with slate `A`. */
export function getLooseSetupKey({scene, slate}) {
  const tokens = `${scene} ${slate}`.toUpperCase().match(TOKEN_PATTERN) ?? [];
  return tokens.map(token => token.replace(/^0+(?=\d)/, '')).join(' ');
}

export function getLabelKey(label) {
  return `${getLooseSetupKey(label)}\n${label.take}`;
}

export function getFileNameKey(fileName) {
  return removeWavExtension(fileName).normalize().toLowerCase();
}

/** Returns a Map from each key of `listKeys(value)` to its values, in their order. */
export function groupByKeys(values, listKeys) {
  const groups = new Map();
  for (const value of values) {
    for (const key of listKeys(value)) {
      if (!groups.has(key)) {
        groups.set(key, []);
      }
      groups.get(key).push(value);
    }
  }
  return groups;
}
