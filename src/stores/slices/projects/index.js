import {createSlice} from '@reduxjs/toolkit';
import {addProject, removeProject} from '../../actions';

/** State: `{[projectId]: Project}`. */
const projectsSlice = createSlice({
  name: 'projects',
  initialState: {},
  reducers: {
    updateProject(state, {payload: {projectId, changes}}) {
      Object.assign(state[projectId], changes);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(addProject, (state, {payload: {project}}) => {
        state[project.id] = project;
      })
      .addCase(removeProject, (state, {payload: {projectId}}) => {
        delete state[projectId];
      });
  },
});

export const {updateProject} = projectsSlice.actions;
export default projectsSlice.reducer;
