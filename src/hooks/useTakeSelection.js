import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import ROUTES from '../navigator/config/routeNames';
import {
  omitNote,
  selectNewestTake,
  selectTakeById,
} from '../stores/slices/takes/selectors';
import useLayout from './useLayout';

const NEWEST_TAKE = {};

/**
 * `openTake` shows a take in the editor: beside the table in split view, where
 * it becomes `selectedTake`, and otherwise on its own screen.
 *
 * A selection of the newest take follows automatic takes until `pinSelection`
 * is called, so that a take is never replaced while it is being edited.
 */
export default function useTakeSelection(dayId) {
  const store = useStore();
  const navigation = useNavigation();
  const {isSplitView} = useLayout();
  const [selection, setSelection] = useState(NEWEST_TAKE);
  const [previousDayId, setPreviousDayId] = useState(dayId);
  const selectedTake = useSelector(
    state =>
      isSplitView
        ? omitNote(
            selectTakeById(state, selection.dayId, selection.takeId) ??
              selectNewestTake(state, dayId),
          )
        : undefined,
    shallowEqual,
  );

  if (dayId !== previousDayId) {
    setPreviousDayId(dayId);
    setSelection(NEWEST_TAKE);
  }

  const openTake = useCallback(
    (take, {isSceneFocused = false} = {}) => {
      const target = {dayId: take.dayId, takeId: take.id, isSceneFocused};
      if (isSplitView) {
        const isNewest =
          take.id === selectNewestTake(store.getState(), dayId)?.id;
        setSelection(isNewest && !isSceneFocused ? NEWEST_TAKE : target);
      } else {
        navigation.navigate(ROUTES.TakeEditor, target);
      }
    },
    [dayId, isSplitView, navigation, store],
  );

  function pinSelection() {
    if (selection.takeId !== selectedTake.id) {
      setSelection({dayId: selectedTake.dayId, takeId: selectedTake.id});
    }
  }

  return {
    selectedTake,
    isSceneFocused: selection.isSceneFocused,
    openTake,
    pinSelection,
  };
}
