import {createSlice} from '@reduxjs/toolkit';
import {createProjectListCases} from '../../projectListCases';

function findCastMember(state, {projectId, castMemberId}) {
  return state[projectId].find(castMember => castMember.id === castMemberId);
}

/** State: `{[projectId]: CastMember[]}`. */
const castSlice = createSlice({
  name: 'cast',
  initialState: {},
  reducers: {
    addCastMember(state, {payload: castMember}) {
      state[castMember.projectId].push(castMember);
    },
    updateCastMember(state, {payload}) {
      Object.assign(findCastMember(state, payload), payload.changes);
    },
    // The record remains, so that logged takes and their reports keep the name.
    removeCastMember(state, {payload}) {
      findCastMember(state, payload).isRemoved = true;
    },
  },
  extraReducers: createProjectListCases('cast'),
});

export const {addCastMember, removeCastMember, updateCastMember} =
  castSlice.actions;
export default castSlice.reducer;
