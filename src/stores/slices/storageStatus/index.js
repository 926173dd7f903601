import {createSlice} from '@reduxjs/toolkit';

/** Not persisted. */
const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {
    // {reason, detail}, where reason is a value of LOAD_FAILURE.
    loadFailure: null,
    isSaveFailed: false,
    // Each is {dayId, takeId, index}.
    damagedTakes: [],
  },
  reducers: {
    setLoadFailure(state, {payload: loadFailure}) {
      state.loadFailure = loadFailure;
    },
    setSaveFailed(state, {payload: isSaveFailed}) {
      state.isSaveFailed = isSaveFailed;
    },
    setDamagedTakes(state, {payload: damagedTakes}) {
      state.damagedTakes = damagedTakes;
    },
  },
});

export const {setDamagedTakes, setLoadFailure, setSaveFailed} =
  storageStatusSlice.actions;
export default storageStatusSlice.reducer;
