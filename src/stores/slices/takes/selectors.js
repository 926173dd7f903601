import {EMPTY_LIST} from '../../emptyList';

export const selectTakesByDayId = (state, dayId) =>
  state.takes[dayId] ?? EMPTY_LIST;

export const selectTakeById = (state, dayId, takeId) =>
  selectTakesByDayId(state, dayId).findLast(take => take.id === takeId);

export const selectNewestTake = (state, dayId) =>
  selectTakesByDayId(state, dayId).at(-1);
