export const selectIsSaveFailed = state => state.storageStatus.isSaveFailed;

export const selectLoadFailure = state => state.storageStatus.loadFailure;
