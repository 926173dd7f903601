import {useCallback} from 'react';
import {shallowEqual, useDispatch, useSelector, useStore} from 'react-redux';
import {formatTakeLabel} from '../domain/formats';
import {removeTake, restoreTake} from '../stores/slices/takes';
import {
  selectDaySummary,
  selectTakeById,
  selectTakesByDayId,
} from '../stores/slices/takes/selectors';
import {editTake} from '../stores/slices/takes/thunks';
import useUndo from './useUndo';

function selectTakeContext(state, take) {
  const takes = selectTakesByDayId(state, take.dayId);
  const index = takes.findLastIndex(({id}) => id === take.id);
  return {
    index,
    previousTake: takes[index - 1],
    nextTake: takes[index + 1],
    isDuplicate: selectDaySummary(state, take.dayId).duplicateTakeIds.has(
      take.id,
    ),
  };
}

export default function useTakeEditor(take) {
  const {dayId, id: takeId} = take;
  const store = useStore();
  const dispatch = useDispatch();
  const dispatchWithUndo = useUndo();
  const {index, ...context} = useSelector(
    state => selectTakeContext(state, take),
    shallowEqual,
  );

  const saveChanges = useCallback(
    changes => dispatch(editTake({dayId, takeId, changes})),
    [dispatch, dayId, takeId],
  );

  function deleteTake() {
    dispatchWithUndo({
      action: removeTake({dayId, takeId}),
      undoAction: restoreTake({
        dayId,
        take: selectTakeById(store.getState(), dayId, takeId),
        index,
      }),
      message: `Take ${formatTakeLabel(take)} deleted`,
      filePaths: take.memos.map(memo => memo.filePath),
    });
  }

  return {...context, saveChanges, deleteTake};
}
