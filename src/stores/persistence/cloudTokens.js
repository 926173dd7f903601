import {rejectAfterTimeout} from '../../services/timeouts';

const CLOUD_TOKENS_KEY = 'cloudTokens';
const READ_TIMEOUT_MS = 3000;

/** Resolves null when the entry is missing or invalid, or the read fails or times out. */
export async function readCloudTokens(secureStorage) {
  try {
    const json = await rejectAfterTimeout(
      secureStorage.getItem(CLOUD_TOKENS_KEY),
      READ_TIMEOUT_MS,
      new Error(`secureStorage.getItem timed out after ${READ_TIMEOUT_MS} ms`),
    );
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Null `cloudTokens` remove the entry. */
export function writeCloudTokens(secureStorage, cloudTokens) {
  return cloudTokens
    ? secureStorage.setItem(CLOUD_TOKENS_KEY, JSON.stringify(cloudTokens))
    : secureStorage.removeItem(CLOUD_TOKENS_KEY);
}
