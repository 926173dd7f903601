import {createAction} from '@reduxjs/toolkit';

// Actions that several slices handle, so that one dispatch changes all of them.

/** Payload: `{project, cast, trackTemplate, abbreviations}`. */
export const addProject = createAction('projects/addProject');

/** Payload: `{projectId, dayIds}`. */
export const removeProject = createAction('projects/removeProject');

/** Payload: the day record. The day becomes the project's current day. */
export const addDay = createAction('days/addDay');

/** Payload: `{projectId, dayId}`. */
export const removeDay = createAction('days/removeDay');
