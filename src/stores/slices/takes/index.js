import {createSlice, original} from '@reduxjs/toolkit';
import {createTimestamp} from '../../../domain/records';
import {addDay, removeDay, removeProject} from '../../actions';

// Searches the original array, because a search of the draft creates a proxy for each take.
function findTakeDraft(state, dayId, takeId) {
  const index = original(state)[dayId]?.findLastIndex(
    take => take.id === takeId,
  );
  return state[dayId]?.[index];
}

function applyChanges(state, {dayId, takeId, changes, updatedAt}) {
  const take = findTakeDraft(state, dayId, takeId);
  if (take) {
    Object.assign(take, changes, {updatedAt});
  }
}

function addUpdatedAt(payload) {
  return {payload: {...payload, updatedAt: createTimestamp()}};
}

/**
 * State: `{[dayId]: Take[]}` in logging order, with an array for every day.
 * Every payload has `dayId`. An action for a deleted day or take is ignored,
 * because Undo, recordings and imports can finish after the deletion.
 */
const takesSlice = createSlice({
  name: 'takes',
  initialState: {},
  reducers: {
    addTake(state, {payload: take}) {
      state[take.dayId]?.push(take);
    },
    /** Payload: `{dayId, takeId, changes}`. */
    updateTake: {
      prepare: addUpdatedAt,
      reducer(state, {payload}) {
        applyChanges(state, payload);
      },
    },
    /**
     * One change to several takes: `{dayId, updates: [{takeId, changes}], addedTakes, removedTakeIds}`.
     * Added takes go last, or to the ascending `addedIndexes` of the result.
     */
    changeTakes: {
      prepare: addUpdatedAt,
      reducer(state, {payload}) {
        const {
          dayId,
          updatedAt,
          updates = [],
          addedTakes = [],
          addedIndexes = [],
          removedTakeIds = [],
        } = payload;
        if (!state[dayId]) {
          return;
        }
        const removedIds = new Set(removedTakeIds);
        const changesById = new Map(
          updates.map(({takeId, changes}) => [takeId, changes]),
        );
        const previousTakes = original(state)[dayId];
        const takes = previousTakes
          .filter(take => !removedIds.has(take.id))
          .map(take =>
            changesById.has(take.id)
              ? {...take, ...changesById.get(take.id), updatedAt}
              : take,
          );
        addedTakes.forEach((take, position) =>
          takes.splice(addedIndexes[position] ?? takes.length, 0, take),
        );
        state[dayId] = takes;
      },
    },
    removeTake(state, {payload: {dayId, takeId}}) {
      if (state[dayId]) {
        state[dayId] = original(state)[dayId].filter(
          take => take.id !== takeId,
        );
      }
    },
    restoreTake(state, {payload: {dayId, take, index}}) {
      state[dayId]?.splice(index, 0, take);
    },
    addMemo(state, {payload: {dayId, memo}}) {
      findTakeDraft(state, dayId, memo.takeId)?.memos.push(memo);
    },
    updateMemo(state, {payload: {dayId, takeId, memoId, changes}}) {
      const memo = findTakeDraft(state, dayId, takeId)?.memos.find(
        ({id}) => id === memoId,
      );
      if (memo) {
        Object.assign(memo, changes);
      }
    },
    removeMemo(state, {payload: {dayId, takeId, memoId}}) {
      const take = findTakeDraft(state, dayId, takeId);
      if (take) {
        take.memos = take.memos.filter(({id}) => id !== memoId);
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(addDay, (state, {payload: day}) => {
        state[day.id] = [];
      })
      .addCase(removeDay, (state, {payload: {dayId}}) => {
        delete state[dayId];
      })
      .addCase(removeProject, (state, {payload: {dayIds}}) => {
        dayIds.forEach(dayId => delete state[dayId]);
      });
  },
});

export const {
  addMemo,
  addTake,
  changeTakes,
  removeMemo,
  removeTake,
  restoreTake,
  updateMemo,
  updateTake,
} = takesSlice.actions;
export default takesSlice.reducer;
