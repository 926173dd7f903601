import abbreviations from './slices/abbreviations';
import cast from './slices/cast';
import days from './slices/days';
import delivery from './slices/delivery';
import documents from './slices/documents';
import projects from './slices/projects';
import recorder from './slices/recorder';
import reportGenerations from './slices/reportGenerations';
import reports from './slices/reports';
import retainedFiles from './slices/retainedFiles';
import settings from './slices/settings';
import storageStatus from './slices/storageStatus';
import takes from './slices/takes';
import trackTemplates from './slices/trackTemplates';

export const persistedReducers = {
  abbreviations,
  cast,
  days,
  documents,
  projects,
  reports,
  settings,
  takes,
  trackTemplates,
};

/** Reset at each start. */
export const transientReducers = {
  delivery,
  recorder,
  reportGenerations,
  retainedFiles,
  storageStatus,
};
