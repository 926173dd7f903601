import {createSlice, original} from '@reduxjs/toolkit';
import {addDay, removeDay, removeProject} from '../../actions';
import {getProjectDays} from './selectors';

// Searches the original state, because a search of the draft creates a proxy for each day.
function markCurrentDay(state, {id, projectId}) {
  const previousDay = Object.values(original(state)).find(
    day => day.isCurrent && day.projectId === projectId && day.id !== id,
  );
  if (previousDay) {
    state[previousDay.id].isCurrent = false;
  }
  state[id].isCurrent = true;
}

/** State: `{[dayId]: ShootDay}`. A project with days has exactly one current day. */
const daysSlice = createSlice({
  name: 'days',
  initialState: {},
  reducers: {
    updateDay(state, {payload: {dayId, changes}}) {
      Object.assign(state[dayId], changes);
    },
    setCurrentDay(state, {payload: {dayId}}) {
      markCurrentDay(state, state[dayId]);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(addDay, (state, {payload: day}) => {
        state[day.id] = {...day};
        markCurrentDay(state, day);
      })
      .addCase(removeDay, (state, {payload: {projectId, dayId}}) => {
        const wasCurrent = state[dayId].isCurrent;
        delete state[dayId];
        const latestDay = getProjectDays(state, projectId).at(-1);
        if (wasCurrent && latestDay) {
          latestDay.isCurrent = true;
        }
      })
      .addCase(removeProject, (state, {payload: {dayIds}}) => {
        dayIds.forEach(dayId => delete state[dayId]);
      });
  },
});

export const {setCurrentDay, updateDay} = daysSlice.actions;
export default daysSlice.reducer;
