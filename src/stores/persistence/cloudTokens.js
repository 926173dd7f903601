const CLOUD_TOKENS_KEY = 'cloudTokens';
const READ_TIMEOUT_MS = 3000;

/** Resolves null when the entry is missing or invalid, or the read fails or times out. */
export async function readCloudTokens(secureStorage) {
  let timeoutId;
  const timeout = new Promise(resolve => {
    timeoutId = setTimeout(() => resolve(null), READ_TIMEOUT_MS);
  });
  try {
    return JSON.parse(
      await Promise.race([secureStorage.getItem(CLOUD_TOKENS_KEY), timeout]),
    );
  } catch {
    return null;
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Null `cloudTokens` remove the entry. */
export function writeCloudTokens(secureStorage, cloudTokens) {
  return cloudTokens
    ? secureStorage.setItem(CLOUD_TOKENS_KEY, JSON.stringify(cloudTokens))
    : secureStorage.removeItem(CLOUD_TOKENS_KEY);
}
