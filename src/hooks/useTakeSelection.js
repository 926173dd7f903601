import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import ROUTES from '../navigator/config/routeNames';
import {
  selectNewestTake,
  selectTakeById,
} from '../stores/slices/takes/selectors';
import useLayout from './useLayout';

/**
 * `openTake` shows a take in the editor: beside the table in split view, where
 * it becomes `selectedTake`, and otherwise on its own screen.
 */
export default function useTakeSelection(dayId) {
  const navigation = useNavigation();
  const {isSplitView} = useLayout();
  const [selection, setSelection] = useState({});
  const [previousDayId, setPreviousDayId] = useState(dayId);
  const selectedTake = useSelector(state =>
    isSplitView
      ? (selectTakeById(state, selection.dayId, selection.takeId) ??
        selectNewestTake(state, dayId))
      : undefined,
  );

  if (dayId !== previousDayId) {
    setPreviousDayId(dayId);
    setSelection({});
  } else if (selectedTake && selectedTake.id !== selection.takeId) {
    // Stores the default selection, so that an automatic take does not replace a take that is being edited.
    setSelection({dayId: selectedTake.dayId, takeId: selectedTake.id});
  }

  const openTake = useCallback(
    (take, {isSceneFocused = false} = {}) => {
      const target = {dayId: take.dayId, takeId: take.id, isSceneFocused};
      if (isSplitView) {
        setSelection(target);
      } else {
        navigation.navigate(ROUTES.TakeEditor, target);
      }
    },
    [isSplitView, navigation],
  );

  return {selectedTake, isSceneFocused: selection.isSceneFocused, openTake};
}
