import {watchTimeout} from '../../services/timeouts';
import {writeCloudTokens} from './cloudTokens';
import {createRowWriter} from './rowWriter';

const WRITE_TIMEOUT_MS = 15_000;

/**
 * Returns a function that runs `task` after the run in progress. Calls that arrive
 * before that run starts share it. `task` must not reject.
 */
function createSerialTask(task) {
  let lastRun = Promise.resolve();
  let isQueued = false;
  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(() => {
        isQueued = false;
        return task();
      });
    }
    return lastRun;
  };
}

/**
 * Stores the latest state, one write at a time. `loadResult` is the result of `loadState`.
 * The tokens have their own queue, so a keychain fault never delays a take.
 */
export function createStateSaver(
  {keyValueStorage, secureStorage},
  loadResult,
  setSaveFailed,
) {
  let latestState = loadResult.state;
  const writeRows = createRowWriter(
    keyValueStorage,
    loadResult,
    state => state !== latestState,
  );
  // Undefined is unknown: an iOS keychain entry can outlive an uninstall.
  let storedTokens = latestState.settings.cloudTokens ?? undefined;

  return {
    setState(state) {
      latestState = state;
    },

    /** Resolves the state that it stored, or null when the write failed. */
    saveRows: createSerialTask(async () => {
      const state = latestState;
      try {
        // A write that timed out is still awaited: AsyncStorage does not order overlapping calls.
        await watchTimeout(writeRows(state), WRITE_TIMEOUT_MS, () =>
          setSaveFailed(true),
        );
        setSaveFailed(false);
        return state;
      } catch {
        setSaveFailed(true);
        return null;
      }
    }),

    saveTokens: createSerialTask(async () => {
      const {cloudTokens} = latestState.settings;
      if (cloudTokens === storedTokens) {
        return;
      }
      try {
        await writeCloudTokens(secureStorage, cloudTokens);
        storedTokens = cloudTokens;
      } catch {
        // The next save retries. At worst, the user signs in again after a restart.
        storedTokens = undefined;
      }
    }),
  };
}
