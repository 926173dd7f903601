import {
  createAbbreviationRecord,
  createProjectRecord,
  createTrackTemplateRecord,
} from '../../../domain/records';
import {DEFAULT_TRACKS} from '../../../domain/tracks';
import {addProject, removeProject} from '../../actions';
import {selectAbbreviations} from '../abbreviations/selectors';
import {selectDaysByProjectId} from '../days/selectors';
import {selectTrackTemplate} from '../trackTemplates/selectors';

/** Returns the new project. Tracks and abbreviations, but no cast, are copied from `sourceProjectId`. */
export const createProject =
  ({sourceProjectId, ...fields}) =>
  (dispatch, getState) => {
    const project = createProjectRecord(fields);
    const tracks = sourceProjectId
      ? selectTrackTemplate(getState(), sourceProjectId)
      : DEFAULT_TRACKS;
    dispatch(
      addProject({
        project,
        cast: [],
        trackTemplate: tracks.map(({index, name, armed}) =>
          createTrackTemplateRecord(project.id, {index, name, armed}),
        ),
        abbreviations: selectAbbreviations(getState(), sourceProjectId).map(
          abbreviation =>
            createAbbreviationRecord({...abbreviation, projectId: project.id}),
        ),
      }),
    );
    return project;
  };

export const deleteProject = projectId => (dispatch, getState) => {
  const dayIds = selectDaysByProjectId(getState(), projectId).map(
    day => day.id,
  );
  dispatch(removeProject({projectId, dayIds}));
};
