import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  buildImportChange,
  getImportLimitError,
} from '../domain/takeImport/changes';
import {buildImportReview} from '../domain/takeImport/review';
import {selectAllCast, selectCastById} from '../stores/slices/cast/selectors';
import {importTakes} from '../stores/slices/takes/importThunks';
import {selectTakesByDayId} from '../stores/slices/takes/selectors';

/**
 * Compares `recordings` with the log of `day` as it is now, since a linked recorder can
 * log a take during the review. `choices` is described in domain/takeImport/choices.js.
 */
export default function useImportReview(day, recordings) {
  const dispatch = useDispatch();
  const takes = useSelector(state => selectTakesByDayId(state, day.id));
  const cast = useSelector(state => selectAllCast(state, day.projectId));
  const castById = useSelector(state => selectCastById(state, day.projectId));
  const [choices, setChoices] = useState({});

  const items = useMemo(
    () => buildImportReview({recordings, day, takes, castById}),
    [recordings, day, takes, castById],
  );
  const change = useMemo(
    () => buildImportChange({items, choices, day, takes, cast}),
    [items, choices, day, takes, cast],
  );
  const counts = {
    addedCount: change.addedTakes.length,
    updatedCount: change.updates.length,
    addedCastCount: change.addedCast.length,
  };

  return {
    items,
    choices,
    setChoices,
    counts,
    limitError: getImportLimitError(change, {takes, cast}),
    /** Returns `counts`, with the function `undoImport`. */
    saveImport: () => ({...counts, undoImport: dispatch(importTakes(change))}),
  };
}
