import fc from 'fast-check';
import {
  buildCastMember,
  buildDay,
  buildTake,
  buildTracks,
  DAY_ID,
  PROJECT_ID,
} from '../../../test/builders';
import {createFakeFileSystem} from '../../../test/fakes/fileSystem';
import {createFakeKeyValueStorage} from '../../../test/fakes/keyValueStorage';
import {
  buildDocument,
  buildReport,
  buildTakeWithMemo,
} from '../../../test/fileRecordBuilders';
import {createStorageServices} from '../../../test/openStore';
import {applyEdit, editArbitrary} from '../../../test/randomEdits';
import {seedStorage} from '../../../test/seedStorage';
import {
  createSeededServices,
  getPersistedSlices,
  getRecordFilePaths,
  getStateAfterRestart,
  listProjectFiles,
  startStore,
} from '../../../test/storageScenario';
import {removeProject} from '../actions';
import {addCastMember} from '../slices/cast';
import {selectIsSaveFailed} from '../slices/storageStatus/selectors';
import {flushStorage} from '../slices/storageStatus/thunks';
import {changeTakes} from '../slices/takes';

function createServices({rows, files, onChange}) {
  return createStorageServices({
    keyValueStorage: createFakeKeyValueStorage({rows, onChange}),
    fileSystem: createFakeFileSystem({files, onChange}),
  });
}

/**
 * Runs `edit({store, services, save})` on a store that holds `records`, and resolves a snapshot
 * of the device after each write to a row or file: `{rows, files, expectedStates}`.
 * `expectedStates` are the states from the last finished `save` to the time of the snapshot.
 */
async function recordSnapshots(records, edit) {
  const {
    keyValueStorage: {rows},
    fileSystem: {files},
  } = await createSeededServices(records);
  const snapshots = [];
  let expectedStates = [];
  const onChange = () => {
    snapshots.push({
      rows: new Map(rows),
      files: new Map(files),
      expectedStates,
    });
  };
  const services = createServices({rows, files, onChange});
  const store = await startStore(services);
  const getState = () => getPersistedSlices(store.getState());

  async function save() {
    await store.dispatch(flushStorage());
    if (!selectIsSaveFailed(store.getState())) {
      expectedStates = [getState()];
      onChange();
    }
  }

  store.subscribe(() => {
    expectedStates = [...expectedStates, getState()];
  });
  await save();
  await edit({store, services, save});
  await save();
  return snapshots;
}

async function getKeysOfState(state) {
  const services = createStorageServices();
  await seedStorage(services, state);
  return (await services.keyValueStorage.getAllKeys()).sort();
}

/** Starts from a snapshot, checks that it opens whole with no row or file missing or left over, and resolves the state. */
async function reopenSnapshot({rows, files}) {
  const services = createServices({rows, files});
  const state = await getStateAfterRestart(services);
  expect(state.storageStatus).toEqual({
    loadFailure: null,
    isSaveFailed: false,
    damagedTakes: [],
  });
  expect(await listProjectFiles(services)).toEqual(getRecordFilePaths(state));
  expect([...rows.keys()].sort()).toEqual(await getKeysOfState(state));
  return getPersistedSlices(state);
}

async function expectAtomicWrites(snapshots) {
  for (const snapshot of snapshots) {
    expect(snapshot.expectedStates).toContainEqual(
      await reopenSnapshot(snapshot),
    );
  }
}

it('reopens with every saved edit after an interruption at any write of random edits', async () => {
  const records = {
    days: [buildDay(), buildDay({id: 'day-2', dayNumber: 2, isCurrent: false})],
    takes: [
      buildTakeWithMemo(),
      buildTake(),
      buildTakeWithMemo({dayId: 'day-2'}),
    ],
    documents: [buildDocument({dayId: DAY_ID})],
    reports: [buildReport()],
  };
  const stepArbitrary = fc.record({
    edit: editArbitrary,
    isDiskFull: fc.nat(4).map(value => value === 4),
    isSaveAwaited: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 10, maxLength: 30}),
      async steps => {
        const snapshots = await recordSnapshots(
          records,
          async ({store, services, save}) => {
            for (const {edit, isDiskFull, isSaveAwaited} of steps) {
              services.keyValueStorage.isDiskFull = isDiskFull;
              await applyEdit(store, edit);
              if (isSaveAwaited) {
                await save();
              }
            }
          },
        );

        await expectAtomicWrites(snapshots);
      },
    ),
    {numRuns: 30},
  );
});

describe('an interrupted write of several batches', () => {
  const TAKES = Array.from({length: 1100}, () => buildTake());

  it('adds all of the new takes or none', async () => {
    await expectAtomicWrites(
      await recordSnapshots({}, ({store}) =>
        store.dispatch(changeTakes({dayId: DAY_ID, addedTakes: TAKES})),
      ),
    );
  });

  it('deletes all of a project or nothing', async () => {
    await expectAtomicWrites(
      await recordSnapshots(
        {takes: TAKES, documents: [buildDocument()]},
        ({store}) =>
          store.dispatch(
            removeProject({projectId: PROJECT_ID, dayIds: [DAY_ID]}),
          ),
      ),
    );
  });

  it('opens a fresh install empty until its index is written', async () => {
    const {rows} = (await createSeededServices({takes: TAKES})).keyValueStorage;
    const firstBatchRows = new Map([...rows].slice(0, 500));

    const state = await getStateAfterRestart(
      createServices({rows: firstBatchRows}),
    );

    expect(state).toMatchObject({storageStatus: {loadFailure: null}});
    expect(state.takes).toEqual({});
  });

  describe('that has stored some of its changed takes', () => {
    const CAST_MEMBER = buildCastMember();
    const tracks = buildTracks({name: 'Lav', castMemberId: CAST_MEMBER.id});
    let state;

    beforeAll(async () => {
      const [, afterFirstBatch] = await recordSnapshots(
        {takes: TAKES, reports: [buildReport()]},
        ({store}) => {
          const updates = TAKES.map(({id}) => ({
            takeId: id,
            changes: {tracks},
          }));
          store.dispatch(addCastMember(CAST_MEMBER));
          store.dispatch(changeTakes({dayId: DAY_ID, updates}));
        },
      );
      state = await reopenSnapshot(afterFirstBatch);
    });

    it('holds every take, changed or not', () => {
      expect(state.takes[DAY_ID]).toHaveLength(TAKES.length);
      expect(state.takes[DAY_ID][0].tracks).toEqual(tracks);
      expect(state.takes[DAY_ID].at(-1)).toEqual(TAKES.at(-1));
    });

    it('holds the cast member that they reference', () => {
      expect(state.cast[PROJECT_ID]).toEqual([CAST_MEMBER]);
    });

    it('has flagged the report as outdated', () => {
      expect(state.reports[DAY_ID].isOutdated).toBe(true);
    });
  });
});
