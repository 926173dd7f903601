import {persistStore} from 'redux-persist';
import {persistedReducers} from '../reducers';
import {
  setDamagedTakes,
  setLoadFailure,
  setSaveFailed,
} from '../slices/storageStatus';
import {createFileCleaner} from './fileCleaner';
import {LOAD_FAILURE} from './LoadError';
import {loadState} from './loadState';
import {createStateSaver} from './stateSaver';

const LOAD_TIMEOUT_MS = 30_000;
const PERSISTED_SLICE_NAMES = Object.keys(persistedReducers);

function haveSamePersistedSlices(state, otherState) {
  return PERSISTED_SLICE_NAMES.every(name => state[name] === otherState[name]);
}

/** Connects one store to storage. Pass `config` to persistReducer, then call `start(store)`. */
export function createPersistence(services) {
  const fileCleaner = createFileCleaner(services.fileStorage);
  let store;
  let persistor;
  let saver;
  let fileListing;
  let resolveLoad;

  // Never rejects, because redux-persist would then store the initial state.
  // The first attempt that succeeds resolves it, even one that has timed out.
  const successfulLoad = new Promise(resolve => {
    resolveLoad = resolve;
  });

  async function load() {
    store.dispatch(setLoadFailure(null));
    const timeoutId = setTimeout(
      () => store.dispatch(setLoadFailure({reason: LOAD_FAILURE.timeout})),
      LOAD_TIMEOUT_MS,
    );
    try {
      resolveLoad(await loadState(services));
    } catch (error) {
      store.dispatch(
        setLoadFailure({
          reason: error.failure ?? LOAD_FAILURE.readFailed,
          detail: error.message,
        }),
      );
    } finally {
      clearTimeout(timeoutId);
    }
  }

  async function saveRowsAndDeleteFiles() {
    const storedState = await saver.saveRows();
    const isSaveFailed = storedState === null;
    if (isSaveFailed !== store.getState().storageStatus.isSaveFailed) {
      store.dispatch(setSaveFailed(isSaveFailed));
    }
    const state = store.getState();
    if (storedState && haveSamePersistedSlices(storedState, state)) {
      await fileCleaner.deleteUnreferencedPaths(state);
    }
  }

  async function save() {
    await Promise.all([saveRowsAndDeleteFiles(), saver.saveTokens()]);
  }

  /** Also retries a failed write, which `persistor.flush` alone does not. */
  async function flush() {
    if (persistor.getState().bootstrapped) {
      await Promise.all([persistor.flush(), save()]);
    }
  }

  // redux-persist schedules its writes with a timer, and Android pauses timers in the background.
  function flushAfterEachChange() {
    let lastState = store.getState();
    store.subscribe(() => {
      const previousState = lastState;
      lastState = store.getState();
      if (
        !haveSamePersistedSlices(previousState, lastState) ||
        previousState.retainedFiles !== lastState.retainedFiles
      ) {
        fileCleaner.trackChange(previousState, lastState);
        flush();
      }
    });
  }

  const storage = {
    async getItem() {
      const loadResult = await successfulLoad;
      saver = createStateSaver(services, loadResult);
      store.dispatch(setDamagedTakes(loadResult.damagedTakes));
      // After a partial load, an unreferenced file can be the memo of a damaged take.
      if (loadResult.damagedTakes.length === 0) {
        fileListing = fileCleaner.trackExistingPaths();
      }
      return loadResult.state;
    },

    setItem(_key, stagedState) {
      // redux-persist mutates stagedState at the next change.
      saver.setState({...stagedState});
      return save();
    },
  };

  return {
    config: {
      key: 'root',
      storage,
      whitelist: PERSISTED_SLICE_NAMES,
      serialize: false,
      deserialize: false,
      timeout: 0,
    },

    /** Starts the first load and returns the persistor. */
    start(appStore) {
      store = appStore;
      persistor = persistStore(store, null, () => {
        flushAfterEachChange();
        flush();
        fileListing?.then(flush);
      });
      load();
      return persistor;
    },

    load,
    flush,
  };
}
