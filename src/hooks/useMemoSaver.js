import {useStore} from 'react-redux';
import {UNDO_TIMEOUT_MS} from '../constants/limits';
import {createId} from '../domain/records';
import {flushStorage} from '../stores/slices/storageStatus/thunks';
import {addMemo} from '../stores/slices/takes';
import {selectTakeById} from '../stores/slices/takes/selectors';
import useServices from './useServices';

/** Resolves true once the store has the take, or false when Undo can no longer restore it. */
async function waitForTake(store, {dayId, id}) {
  const hasTake = () => Boolean(selectTakeById(store.getState(), dayId, id));
  if (!hasTake()) {
    let unsubscribe;
    await new Promise(resolve => {
      setTimeout(resolve, UNDO_TIMEOUT_MS);
      unsubscribe = store.subscribe(() => {
        if (hasTake()) {
          resolve();
        }
      });
    });
    unsubscribe();
  }
  return hasTake();
}

/**
 * Returns `saveMemo(take, {filePath, durationMs, kind})`, which resolves true when the memo
 * is saved. A take that was deleted during the recording gets the memo if Undo restores it.
 */
export default function useMemoSaver() {
  const store = useStore();
  const {fileStorage} = useServices();

  return async function saveMemo(take, fields) {
    if (!(await waitForTake(store, take))) {
      await fileStorage.deletePath(fields.filePath);
      return false;
    }
    const memo = {id: createId(), takeId: take.id, ...fields};
    store.dispatch(addMemo({dayId: take.dayId, memo}));
    // The app can be in the background, where timers are suspended.
    await store.dispatch(flushStorage());
    return true;
  };
}
