import {persistStore} from 'redux-persist';
import {watchTimeout} from '../../services/timeouts';
import {persistedReducers} from '../reducers';
import {
  setDamagedTakes,
  setLoadFailure,
  setSaveFailed,
} from '../slices/storageStatus';
import {selectIsSaveFailed} from '../slices/storageStatus/selectors';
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
    const reportFailure = (reason, detail) =>
      store.dispatch(setLoadFailure({reason, detail}));
    try {
      resolveLoad(
        await watchTimeout(loadState(services), LOAD_TIMEOUT_MS, () =>
          reportFailure(LOAD_FAILURE.timeout),
        ),
      );
    } catch (error) {
      reportFailure(error.failure ?? LOAD_FAILURE.readFailed, error.message);
    }
  }

  function updateSaveStatus(isSaveFailed) {
    if (isSaveFailed !== selectIsSaveFailed(store.getState())) {
      store.dispatch(setSaveFailed(isSaveFailed));
    }
  }

  async function saveRowsAndDeleteFiles() {
    const storedState = await saver.saveRows();
    await fileListing;
    // After a newer edit, the save of that edit deletes the files.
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
      saver = createStateSaver(services, loadResult, updateSaveStatus);
      // No sweep follows a partial load: an unreferenced file can be the memo of a damaged take.
      if (loadResult.damagedTakes.length > 0) {
        store.dispatch(setDamagedTakes(loadResult.damagedTakes));
      } else {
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
      });
      load();
      return persistor;
    },

    load,
    flush,
  };
}
