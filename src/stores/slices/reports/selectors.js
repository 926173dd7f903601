import {buildReportModel} from '../../../domain/report/model';
import {selectCastById} from '../cast/selectors';
import {selectDayById} from '../days/selectors';
import {selectProjectById} from '../projects/selectors';
import {selectSettings} from '../settings/selectors';
import {selectTakesByDayId} from '../takes/selectors';

/** The day's latest report, or undefined. */
export const selectReportByDayId = (state, dayId) => state.reports[dayId];

/** The records that the report of an existing day is built from. */
export function selectReportSources(state, dayId) {
  const day = selectDayById(state, dayId);
  return {
    project: selectProjectById(state, day.projectId),
    day,
    takes: selectTakesByDayId(state, dayId),
    castById: selectCastById(state, day.projectId),
    settings: selectSettings(state),
  };
}

/** Builds a new model at each call: use it in thunks and handlers, not in `useSelector`. */
export const selectReportModel = (state, dayId) =>
  buildReportModel(selectReportSources(state, dayId));
