import {useDispatch} from 'react-redux';
import {UNDO_TIMEOUT_MS} from '../constants/limits';
import {createId} from '../domain/records';
import {releaseFiles, retainFiles} from '../stores/slices/retainedFiles';
import useToast from './useToast';

/**
 * Returns a function that dispatches `action` and offers `undoAction` in a toast.
 * The files in `filePaths` stay on disk until the offer expires.
 */
export default function useUndo() {
  const dispatch = useDispatch();
  const showToast = useToast();

  return function dispatchWithUndo({
    action,
    undoAction,
    message,
    filePaths = [],
  }) {
    const retentionId = createId();
    let isAvailable = true;

    dispatch(retainFiles({retentionId, filePaths}));
    dispatch(action);
    setTimeout(() => {
      isAvailable = false;
      dispatch(releaseFiles({retentionId}));
    }, UNDO_TIMEOUT_MS);

    function undoChange() {
      if (isAvailable) {
        isAvailable = false;
        dispatch(undoAction);
      }
    }
    showToast({
      message,
      action: {label: 'Undo', onPress: undoChange},
      durationMs: UNDO_TIMEOUT_MS,
    });
  };
}
