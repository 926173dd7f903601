import {addProject, removeProject} from './actions';

/**
 * Returns the `extraReducers` of a slice that holds one list a project.
 * `payloadKey` names the initial list in the payload of `addProject`.
 */
export function createProjectListCases(payloadKey) {
  return builder => {
    builder
      .addCase(addProject, (state, {payload}) => {
        state[payload.project.id] = payload[payloadKey];
      })
      .addCase(removeProject, (state, {payload: {projectId}}) => {
        delete state[projectId];
      });
  };
}
