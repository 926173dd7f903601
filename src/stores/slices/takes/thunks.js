import {MAX_TAKES_PER_DAY} from '../../../constants/limits';
import {predictFileName} from '../../../domain/fileNamePrediction';
import {createTakeRecord, createTrack} from '../../../domain/records';
import {completeTakeChanges} from '../../../domain/takeEdits';
import {getNextLabel} from '../../../domain/takeNumbering';
import {selectDayById} from '../days/selectors';
import {selectTrackTemplate} from '../trackTemplates/selectors';
import {
  selectDaySummary,
  selectTakeById,
  selectTakesByDayId,
} from './selectors';
import {addTake, updateTake} from '.';

/**
 * Adds the next take of `setup` (by default the newest take's) with the
 * template's tracks. Returns the take, or null when the day is full.
 */
export const logTake =
  ({dayId, setup, fields}) =>
  (dispatch, getState) => {
    const state = getState();
    const takes = selectTakesByDayId(state, dayId);
    if (takes.length >= MAX_TAKES_PER_DAY) {
      return null;
    }
    const label = setup
      ? getNextLabel(takes, setup)
      : selectDaySummary(state, dayId).nextLabel;
    const take = createTakeRecord({
      dayId,
      ...label,
      fileName: predictFileName(takes.at(-1), label),
      tracks: selectTrackTemplate(
        state,
        selectDayById(state, dayId).projectId,
      ).map(createTrack),
      ...fields,
    });
    dispatch(addTake(take));
    return take;
  };

/** Applies an edit by the user, with the renumbering that follows from it. */
export const editTake =
  ({dayId, takeId, changes}) =>
  (dispatch, getState) => {
    const take = selectTakeById(getState(), dayId, takeId);
    if (take) {
      const takes = selectTakesByDayId(getState(), dayId);
      dispatch(
        updateTake({
          dayId,
          takeId,
          changes: completeTakeChanges(takes, take, changes),
        }),
      );
    }
  };

/** Makes `take` the next take of `setup`, and returns its new label. */
export const relabelTake =
  ({id: takeId, dayId}, setup) =>
  (dispatch, getState) => {
    const otherTakes = selectTakesByDayId(getState(), dayId).filter(
      ({id}) => id !== takeId,
    );
    const label = getNextLabel(otherTakes, setup);
    dispatch(updateTake({dayId, takeId, changes: label}));
    return label;
  };
