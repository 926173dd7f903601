import {createSlice} from '@reduxjs/toolkit';
import {saveReport} from '../reports';

export const GENERATION_STATUS = {generating: 'generating', failed: 'failed'};

/** State: `{[dayId]: GENERATION_STATUS}`, with no entry after a success. Not persisted. */
const reportGenerationsSlice = createSlice({
  name: 'reportGenerations',
  initialState: {},
  reducers: {
    startGeneration(state, {payload: {dayId}}) {
      state[dayId] = GENERATION_STATUS.generating;
    },
    failGeneration(state, {payload: {dayId}}) {
      state[dayId] = GENERATION_STATUS.failed;
    },
  },
  extraReducers: builder => {
    builder.addCase(saveReport, (state, {payload: {dayId}}) => {
      delete state[dayId];
    });
  },
});

export const selectGenerationStatus = (state, dayId) =>
  state.reportGenerations[dayId];

export const {failGeneration, startGeneration} = reportGenerationsSlice.actions;
export default reportGenerationsSlice.reducer;
