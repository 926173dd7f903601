import {Buffer} from 'buffer';

// Android's limits: the size of a CursorWindow, and SQLite's variables in a statement.
const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_KEY_COUNT = 999;

function createError(message) {
  return Object.assign(new Error(message), {type: 'SqliteStorageError'});
}

function assertKeyCount(keys) {
  if (keys.length > MAX_KEY_COUNT) {
    throw createError(`too many SQL variables: ${keys.length}`);
  }
}

/**
 * An in-memory AsyncStorage database with Android's limits. `rows` maps keys to strings.
 * Each write is one transaction, and `onChange()` follows its commit.
 */
export function createFakeKeyValueStorage({
  rows = new Map(),
  onChange = () => {},
} = {}) {
  function assertReadable() {
    if (storage.isReadFailing) {
      throw createError('disk I/O error');
    }
  }

  function assertWritable() {
    if (storage.isDiskFull) {
      throw createError('database or disk is full');
    }
  }

  const storage = {
    async getAllKeys() {
      assertReadable();
      return [...rows.keys()];
    },

    async getMany(keys) {
      assertReadable();
      assertKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null]));
    },

    async setMany(valuesByKey) {
      const entries = Object.entries(valuesByKey);
      assertWritable();
      assertKeyCount(entries);
      for (const [key, value] of entries) {
        if (Buffer.byteLength(value) > MAX_ROW_BYTES) {
          throw createError(`Row too big to fit into CursorWindow: ${key}`);
        }
      }
      entries.forEach(([key, value]) => rows.set(key, value));
      onChange();
    },

    async removeMany(keys) {
      assertWritable();
      assertKeyCount(keys);
      keys.forEach(key => rows.delete(key));
      onChange();
    },

    // The rest is not the library's API: tests use it.
    isDiskFull: false,
    isReadFailing: false,
    rows,
  };
  return storage;
}
