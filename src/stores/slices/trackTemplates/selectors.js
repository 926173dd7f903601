import {EMPTY_LIST} from '../../emptyList';

export const selectTrackTemplate = (state, projectId) =>
  state.trackTemplates[projectId] ?? EMPTY_LIST;
