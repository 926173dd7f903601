import {setLoadFailure} from '.';

/**
 * Starts writing everything unsaved, without a timer. Resolves when the write has
 * finished or failed, and never rejects: a failure sets `storageStatus.isSaveFailed`.
 */
export const flushStorage =
  () =>
  (_dispatch, _getState, {persistence}) =>
    persistence.flush();

export const retryLoad =
  () =>
  (dispatch, _getState, {persistence}) => {
    dispatch(setLoadFailure(null));
    return persistence.load();
  };
