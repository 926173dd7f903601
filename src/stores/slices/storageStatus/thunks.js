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
  (_dispatch, _getState, {persistence}) =>
    persistence.load();
