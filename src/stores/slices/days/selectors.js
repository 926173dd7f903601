import {createSelector} from '@reduxjs/toolkit';

/** Returns the days of one project by ascending day number. */
export function getProjectDays(daysById, projectId) {
  return Object.values(daysById)
    .filter(day => day.projectId === projectId)
    .sort((a, b) => a.dayNumber - b.dayNumber);
}

export const selectDayById = (state, dayId) => state.days[dayId];

export const selectDaysByProjectId = createSelector(
  [state => state.days, (_state, projectId) => projectId],
  getProjectDays,
);

/** The current day of the open project, or undefined. */
export const selectCurrentDay = createSelector(
  [state => selectDaysByProjectId(state, state.settings.activeProjectId)],
  days => days.find(day => day.isCurrent),
);
