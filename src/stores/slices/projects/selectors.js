import {createSelector} from '@reduxjs/toolkit';

export const selectProjectById = (state, projectId) =>
  state.projects[projectId];

/** The project that was opened last. Defined on every screen inside a project. */
export const selectActiveProject = state =>
  state.projects[state.settings.activeProjectId];

export const selectProjectsNewestFirst = createSelector(
  [state => state.projects],
  projects =>
    Object.values(projects).sort(
      (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
    ),
);
