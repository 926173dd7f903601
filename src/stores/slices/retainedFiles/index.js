import {createSlice} from '@reduxjs/toolkit';

/**
 * State: `{[retentionId]: filePath[]}`. Not persisted.
 * These files stay on disk although no record references them, for example until Undo expires.
 */
const retainedFilesSlice = createSlice({
  name: 'retainedFiles',
  initialState: {},
  reducers: {
    retainFiles(state, {payload: {retentionId, filePaths}}) {
      state[retentionId] = filePaths;
    },
    releaseFiles(state, {payload: {retentionId}}) {
      delete state[retentionId];
    },
  },
});

export const {releaseFiles, retainFiles} = retainedFilesSlice.actions;
export default retainedFilesSlice.reducer;
