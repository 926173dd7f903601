/** An in-memory secureStorage service. Every call rejects while `isFailing` is set. */
export function createFakeSecureStorage({items = new Map()} = {}) {
  function assertAvailable() {
    if (storage.isFailing) {
      throw Object.assign(new Error('The keystore is not accessible'), {
        code: 'E_STORAGE_ACCESS_ERROR',
      });
    }
  }

  const storage = {
    async getItem(key) {
      assertAvailable();
      return items.get(key) ?? null;
    },

    async setItem(key, value) {
      assertAvailable();
      items.set(key, value);
    },

    async removeItem(key) {
      assertAvailable();
      items.delete(key);
    },

    // The rest is not the service's API: tests use it.
    isFailing: false,
    items,
  };
  return storage;
}
