export const selectIsSaveFailed = state => state.storageStatus.isSaveFailed;

export const selectLoadFailure = state => state.storageStatus.loadFailure;

/** The day of each damaged take, without the days deleted since the load. */
export const selectDamagedTakeDays = state =>
  state.storageStatus.damagedTakes
    .map(({dayId}) => state.days[dayId])
    .filter(Boolean);
