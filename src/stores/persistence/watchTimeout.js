/** Settles as `promise` does, and calls `onTimeout` if it is still pending after `timeoutMs`. */
export async function watchTimeout(promise, timeoutMs, onTimeout) {
  const timeoutId = setTimeout(onTimeout, timeoutMs);
  try {
    return await promise;
  } finally {
    clearTimeout(timeoutId);
  }
}
