import {EMPTY_LIST} from '../../emptyList';

export const selectAbbreviations = (state, projectId) =>
  state.abbreviations[projectId] ?? EMPTY_LIST;
