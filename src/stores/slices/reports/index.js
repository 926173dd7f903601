import {createSlice} from '@reduxjs/toolkit';
import {removeDay, removeProject} from '../../actions';

/** State: `{[dayId]: Report}`. A report also holds its `projectId`. */
const reportsSlice = createSlice({
  name: 'reports',
  initialState: {},
  reducers: {
    saveReport(state, {payload: report}) {
      state[report.dayId] = report;
    },
    /** Ignored when the report was regenerated or deleted during the upload. */
    updateReportUpload(state, {payload: {dayId, reportId, changes}}) {
      if (state[dayId]?.id === reportId) {
        Object.assign(state[dayId], changes);
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(removeDay, (state, {payload: {dayId}}) => {
        delete state[dayId];
      })
      .addCase(removeProject, (state, {payload: {dayIds}}) => {
        dayIds.forEach(dayId => delete state[dayId]);
      });
  },
});

export const {saveReport, updateReportUpload} = reportsSlice.actions;
export default reportsSlice.reducer;
