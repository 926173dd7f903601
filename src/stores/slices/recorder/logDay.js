import {MAX_DAY_NUMBER} from '../../../constants/limits';
import {toCalendarDate} from '../../../domain/calendarDate';
import {createDayRecord} from '../../../domain/records';
import {findShootingDay} from '../../../domain/shootingDay';
import {addDay} from '../../actions';
import {
  selectCurrentDay,
  selectDayById,
  selectDaysByProjectId,
} from '../days/selectors';
import {selectActiveProject} from '../projects/selectors';
import {selectSettings} from '../settings/selectors';
import {selectNewestTake} from '../takes/selectors';
import {selectIsMadeDuringConnection} from './selectors';
import {NOTICE, showNotice} from '.';

const selectShootingDay = (state, projectId) =>
  findShootingDay(
    selectDaysByProjectId(state, projectId),
    state.takes,
    Date.now(),
  );

/** The shooting day of the project that this connection has been logging to. */
function selectConnectionDay(state) {
  const day = selectDayById(
    state,
    selectSettings(state).lastRecordings[0]?.dayId,
  );
  return day &&
    selectIsMadeDuringConnection(state, selectNewestTake(state, day.id))
    ? selectShootingDay(state, day.projectId)
    : undefined;
}

/** True when `day` is on screen, and no later day has its date. */
function selectIsExpectedDay(state, day) {
  const days = selectDaysByProjectId(state, day.projectId);
  return (
    day === selectCurrentDay(state) &&
    day === days.findLast(({date}) => date === day.date)
  );
}

/**
 * Returns the day for an automatic take, and adds one if the open project has
 * none for today. A notice tells the user of any day that they might not expect.
 */
export const ensureLogDay = () => (dispatch, getState) => {
  const state = getState();
  const projectId = selectActiveProject(state)?.id;
  const lastDay = selectDaysByProjectId(state, projectId).at(-1);
  const day =
    selectShootingDay(state, projectId) ??
    selectConnectionDay(state) ??
    (lastDay?.dayNumber === MAX_DAY_NUMBER ? lastDay : undefined);

  if (day) {
    if (!selectIsExpectedDay(state, day)) {
      dispatch(showNotice({kind: NOTICE.loggedOnDay, day}));
    }
    return day;
  }
  if (!projectId) {
    dispatch(showNotice({kind: NOTICE.noProject}));
    return undefined;
  }

  const newDay = createDayRecord({
    projectId,
    date: toCalendarDate(Date.now()),
    dayNumber: (lastDay?.dayNumber ?? 0) + 1,
  });
  dispatch(addDay(newDay));
  dispatch(showNotice({kind: NOTICE.addedDay, day: newDay}));
  return newDay;
};
