import {createSlice} from '@reduxjs/toolkit';

/** State: `{[dayId]: progress}`, between 0 and 1, for each running upload. Not persisted. */
const deliverySlice = createSlice({
  name: 'delivery',
  initialState: {},
  reducers: {
    startUpload(state, {payload: {dayId}}) {
      state[dayId] = 0;
    },
    /** axios throttles progress events, so one can arrive after the upload has ended. */
    setUploadProgress(state, {payload: {dayId, progress}}) {
      if (dayId in state) {
        state[dayId] = progress;
      }
    },
    endUpload(state, {payload: {dayId}}) {
      delete state[dayId];
    },
  },
});

export const {endUpload, setUploadProgress, startUpload} =
  deliverySlice.actions;
export default deliverySlice.reducer;
