import {createSlice} from '@reduxjs/toolkit';
import {createProjectListCases} from '../../projectListCases';

/** State: `{[projectId]: Abbreviation[]}`. */
const abbreviationsSlice = createSlice({
  name: 'abbreviations',
  initialState: {},
  reducers: {
    addAbbreviation(state, {payload: abbreviation}) {
      state[abbreviation.projectId].push(abbreviation);
    },
    updateAbbreviation(state, {payload: {projectId, abbreviationId, changes}}) {
      Object.assign(
        state[projectId].find(({id}) => id === abbreviationId),
        changes,
      );
    },
    removeAbbreviation(state, {payload: {projectId, abbreviationId}}) {
      state[projectId] = state[projectId].filter(
        ({id}) => id !== abbreviationId,
      );
    },
  },
  extraReducers: createProjectListCases('abbreviations'),
});

export const {addAbbreviation, removeAbbreviation, updateAbbreviation} =
  abbreviationsSlice.actions;
export default abbreviationsSlice.reducer;
