import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStore, del, entries, set} from 'idb-keyval';
import {createFileStorage} from '../../src/services/fileStorage';
import {createFakeFileSystem} from '../../test/fakes/fileSystem';
import {createFakeSecureStorage} from '../../test/fakes/secureStorage';

async function createPersistentFileSystem(databaseName) {
  const fileStore = createStore(`${databaseName}-files`, 'files');
  return createFakeFileSystem({
    files: new Map(await entries(fileStore)),
    onChange: (path, bytes) =>
      bytes ? set(path, bytes, fileStore) : del(path, fileStore),
  });
}

/** Rows and files persist in IndexedDB; the keychain is memory. */
export async function createPreviewStorage({databaseName, faults}) {
  const fileSystem = await createPersistentFileSystem(databaseName);
  const database = createAsyncStorage(databaseName);
  let isReadFailing = false;

  faults.registerFault('diskFull', 'Full disk', isOn => {
    fileSystem.isDiskFull = isOn;
  });
  faults.registerFault(
    'storageUnreadable',
    'Storage can’t be read (at start)',
    isOn => {
      isReadFailing = isOn;
    },
  );

  const rejectCall = message => Promise.reject(new Error(message));
  return {
    fileSystem,
    fileStorage: createFileStorage(fileSystem),
    secureStorage: createFakeSecureStorage(),
    keyValueStorage: {
      getAllKeys: () => database.getAllKeys(),
      getMany: keys =>
        isReadFailing ? rejectCall('disk I/O error') : database.getMany(keys),
      setMany: rows =>
        fileSystem.isDiskFull
          ? rejectCall('database or disk is full')
          : database.setMany(rows),
      removeMany: keys => database.removeMany(keys),
    },
  };
}
