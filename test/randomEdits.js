import fc from 'fast-check';
import {createId} from '../src/domain/records';
import {
  addDay,
  addProject,
  removeDay,
  removeProject,
} from '../src/stores/actions';
import {addAbbreviation} from '../src/stores/slices/abbreviations';
import {addCastMember} from '../src/stores/slices/cast';
import {setCurrentDay} from '../src/stores/slices/days';
import {selectDaysByProjectId} from '../src/stores/slices/days/selectors';
import {addDocument, removeDocument} from '../src/stores/slices/documents';
import {updateProject} from '../src/stores/slices/projects';
import {saveReport} from '../src/stores/slices/reports';
import {releaseFiles, retainFiles} from '../src/stores/slices/retainedFiles';
import {updateSettings} from '../src/stores/slices/settings';
import {flushStorage} from '../src/stores/slices/storageStatus/thunks';
import {
  addMemo,
  addTake,
  removeTake,
  restoreTake,
  updateTake,
} from '../src/stores/slices/takes';
import {setTrackTemplate} from '../src/stores/slices/trackTemplates';
import {
  buildAbbreviation,
  buildCastMember,
  buildDay,
  buildProject,
  buildTake,
  buildTracks,
} from './builders';
import {buildDocument, buildMemo, buildReport} from './fileRecordBuilders';
import {writeFile} from './storageScenario';

/** A thunk that writes the file of `record` and then dispatches `action`, as features do. */
const addFileRecord = (record, action) => async (dispatch, _, services) => {
  await writeFile(services, record.filePath);
  dispatch(action);
};

const removeTakeWithUndo = (take, isUndone) => async dispatch => {
  const {id: takeId, dayId, memos} = take;
  const filePaths = memos.map(memo => memo.filePath);
  dispatch(retainFiles({retentionId: takeId, filePaths}));
  dispatch(removeTake({dayId, takeId}));
  await dispatch(flushStorage());
  if (isUndone) {
    dispatch(restoreTake({dayId, take, index: 0}));
  }
  dispatch(releaseFiles({retentionId: takeId}));
};

/** For each slice, functions from one of its records and the state to an action or thunk. */
const EDITS_BY_SLICE = {
  settings: {
    addProject: () =>
      addProject({
        project: buildProject({id: createId()}),
        cast: [],
        trackTemplate: [],
        abbreviations: [],
      }),
  },
  projects: {
    openProject: ({id}) => updateSettings({activeProjectId: id}),
    renameProject: ({id, name}) =>
      updateProject({projectId: id, changes: {name: `${name} 2`}}),
    removeProject: ({id}, state) =>
      removeProject({
        projectId: id,
        dayIds: selectDaysByProjectId(state, id).map(day => day.id),
      }),
    addDay: ({id}) => addDay(buildDay({id: createId(), projectId: id})),
    addCastMember: ({id}) => addCastMember(buildCastMember({projectId: id})),
    addAbbreviation: ({id}) =>
      addAbbreviation(buildAbbreviation({projectId: id})),
    setTrackTemplate: ({id}) =>
      setTrackTemplate({projectId: id, tracks: buildTracks('Mix')}),
    addDocument({id}, state) {
      const dayId = selectDaysByProjectId(state, id)[0]?.id ?? null;
      const document = buildDocument({projectId: id, dayId});
      return addFileRecord(document, addDocument(document));
    },
  },
  documents: {
    removeDocument: ({id}) => removeDocument({documentId: id}),
  },
  days: {
    setCurrentDay: ({id}) => setCurrentDay({dayId: id}),
    removeDay: ({id, projectId}) => removeDay({projectId, dayId: id}),
    addTake: ({id}) => addTake(buildTake({dayId: id})),
    saveReport({id, projectId}) {
      const report = buildReport({projectId, dayId: id});
      return addFileRecord(report, saveReport(report));
    },
  },
  takes: {
    editNote: ({id, dayId, note}) =>
      updateTake({dayId, takeId: id, changes: {note: `${note}a`}}),
    removeTake: take => removeTakeWithUndo(take, false),
    undoRemoveTake: take => removeTakeWithUndo(take, true),
    addMemo({id, dayId}, state) {
      const memo = buildMemo(id, state.days[dayId].projectId);
      return addFileRecord(memo, addMemo({dayId, memo}));
    },
  },
};

export const editArbitrary = fc.record({
  editPath: fc.constantFrom(
    ...Object.entries(EDITS_BY_SLICE).flatMap(([sliceName, edits]) =>
      Object.keys(edits).map(editName => [sliceName, editName]),
    ),
  ),
  recordIndex: fc.nat(100),
});

/** Applies a value of `editArbitrary`. It has no effect if its slice is empty. */
export async function applyEdit(
  store,
  {editPath: [sliceName, editName], recordIndex},
) {
  const state = store.getState();
  const records = Object.values(state[sliceName]).flat();
  if (records.length > 0) {
    const record = records[recordIndex % records.length];
    await store.dispatch(EDITS_BY_SLICE[sliceName][editName](record, state));
  }
}
