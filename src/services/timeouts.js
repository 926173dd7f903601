/** Settles as `promise` does, and calls `onTimeout` if it is still pending after `timeoutMs`. */
export async function watchTimeout(promise, timeoutMs, onTimeout) {
  const timeoutId = setTimeout(onTimeout, timeoutMs);
  try {
    return await promise;
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Settles as `promise` does, or rejects with `timeoutError` after `timeoutMs`. */
export function rejectAfterTimeout(promise, timeoutMs, timeoutError) {
  return new Promise((resolve, reject) => {
    watchTimeout(promise, timeoutMs, () => reject(timeoutError)).then(
      resolve,
      reject,
    );
  });
}
