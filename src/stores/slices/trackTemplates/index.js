import {createSlice} from '@reduxjs/toolkit';
import {createTrackTemplateRecord} from '../../../domain/records';
import {createProjectListCases} from '../../projectListCases';
import {removeCastMember} from '../cast';

/** State: `{[projectId]: TrackTemplate[]}`, ordered by track index. */
const trackTemplatesSlice = createSlice({
  name: 'trackTemplates',
  initialState: {},
  reducers: {
    setTrackTemplate: {
      prepare: ({projectId, tracks}) => ({
        payload: {
          projectId,
          tracks: tracks.map(track =>
            createTrackTemplateRecord(projectId, track),
          ),
        },
      }),
      reducer(state, {payload: {projectId, tracks}}) {
        state[projectId] = tracks;
      },
    },
  },
  extraReducers: builder => {
    createProjectListCases('trackTemplate')(builder);
    builder.addCase(
      removeCastMember,
      (state, {payload: {projectId, castMemberId}}) => {
        for (const track of state[projectId]) {
          if (track.castMemberId === castMemberId) {
            track.castMemberId = null;
          }
        }
      },
    );
  },
});

export const {setTrackTemplate} = trackTemplatesSlice.actions;
export default trackTemplatesSlice.reducer;
