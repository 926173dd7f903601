import {watchTimeout} from './watchTimeout';

const CLOUD_TOKENS_KEY = 'cloudTokens';
const READ_TIMEOUT_MS = 3000;

/** Resolves null when the entry is missing or invalid, or the read fails or times out. */
export function readCloudTokens(secureStorage) {
  return new Promise(resolve => {
    const resolveNull = () => resolve(null);
    watchTimeout(
      secureStorage.getItem(CLOUD_TOKENS_KEY),
      READ_TIMEOUT_MS,
      resolveNull,
    )
      .then(JSON.parse)
      .then(resolve, resolveNull);
  });
}

/** Null `cloudTokens` remove the entry. */
export function writeCloudTokens(secureStorage, cloudTokens) {
  return cloudTokens
    ? secureStorage.setItem(CLOUD_TOKENS_KEY, JSON.stringify(cloudTokens))
    : secureStorage.removeItem(CLOUD_TOKENS_KEY);
}
