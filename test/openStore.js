import {createFileStorage} from '../src/services/fileStorage';
import {createAppStore} from '../src/stores';
import {createFakeFileSystem} from './fakes/fileSystem';
import {createFakeKeyValueStorage} from './fakes/keyValueStorage';
import {createFakeSecureStorage} from './fakes/secureStorage';

/** The services that persistence uses, and the fake `fileSystem` below `fileStorage`. */
export function createStorageServices({
  keyValueStorage = createFakeKeyValueStorage(),
  secureStorage = createFakeSecureStorage(),
  fileSystem = createFakeFileSystem(),
} = {}) {
  return {
    keyValueStorage,
    secureStorage,
    fileSystem,
    fileStorage: createFileStorage(fileSystem),
  };
}

/** Starts a store without a UI. Resolves the store once its load has succeeded or failed. */
export function openStore(services) {
  const {store, persistor} = createAppStore(services);
  return new Promise(resolve => {
    persistor.subscribe(() => resolve(store));
    store.subscribe(() => {
      if (store.getState().storageStatus.loadFailure) {
        resolve(store);
      }
    });
  });
}
