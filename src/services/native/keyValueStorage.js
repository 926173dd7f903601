import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// A different name opens an empty database.
const DATABASE_NAME = 'tailslate';

/** The app calls `getAllKeys`, `getMany`, `setMany` and `removeMany`. */
export function createKeyValueStorage() {
  return createAsyncStorage(DATABASE_NAME);
}
