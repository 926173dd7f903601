export const selectIsSaveFailed = state => state.storageStatus.isSaveFailed;
