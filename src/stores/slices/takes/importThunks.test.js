import {buildCastMember, DAY_ID, PROJECT_ID} from '../../../../test/builders';
import {startSeededStore} from '../../../../test/storageScenario';
import {deleteProject} from '../projects/thunks';
import {importTakes} from './importThunks';

it('ignores the Undo of an import whose project was deleted', async () => {
  const {store} = await startSeededStore();
  const undoImport = store.dispatch(
    importTakes({
      dayId: DAY_ID,
      updates: [],
      addedTakes: [],
      addedCast: [buildCastMember()],
    }),
  );
  store.dispatch(deleteProject(PROJECT_ID));

  expect(undoImport).not.toThrow();
});
