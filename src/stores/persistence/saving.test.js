import {
  buildAbbreviation,
  buildCastMember,
  buildState,
  buildTake,
  DAY_ID,
} from '../../../test/builders';
import {
  buildDocument,
  buildReport,
  buildTakeWithMemo,
} from '../../../test/fileRecordBuilders';
import {createStorageServices} from '../../../test/openStore';
import {seedStorage} from '../../../test/seedStorage';
import {
  getPersistedSlices,
  getStateAfterRestart,
  startSeededStore,
  suspendNextCall,
} from '../../../test/storageScenario';
import {retainFiles} from '../slices/retainedFiles';
import {updateSettings} from '../slices/settings';
import {selectIsSaveFailed} from '../slices/storageStatus/selectors';
import {flushStorage} from '../slices/storageStatus/thunks';
import {
  addTake,
  changeTakes,
  removeTake,
  restoreTake,
  updateTake,
} from '../slices/takes';

const TAKE = buildTake({id: 'take-1'});
const TAKE_KEY = 'v1/take/day-1/take-1';

const editNote = note =>
  updateTake({dayId: DAY_ID, takeId: TAKE.id, changes: {note}});

const runMicrotasks = () => jest.advanceTimersByTimeAsync(0);

let services;
let store;

const getStoredNote = () =>
  JSON.parse(services.keyValueStorage.rows.get(TAKE_KEY)).note;

beforeEach(async () => {
  jest.useFakeTimers();
  ({services, store} = await startSeededStore({
    takes: [TAKE, buildTake({take: 2})],
  }));
});

afterEach(() => {
  jest.useRealTimers();
});

describe('saving', () => {
  it('stores every persisted slice', async () => {
    const emptyServices = createStorageServices();
    const state = buildState({
      takes: [buildTakeWithMemo({note: '"Cut!" \\ 飛行機 🎬\n\u0000\ud83c'})],
      cast: [buildCastMember()],
      abbreviations: [buildAbbreviation()],
      documents: [buildDocument()],
      reports: [buildReport()],
      settings: {mixerName: 'Ada Brandt'},
    });

    await seedStorage(emptyServices, state);

    expect(
      getPersistedSlices(await getStateAfterRestart(emptyServices)),
    ).toStrictEqual(state);
  });

  it('writes only the row of the take for a note edit', async () => {
    const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

    store.dispatch(editNote('Plane'));
    await store.dispatch(flushStorage());

    expect(setMany.mock.calls).toEqual([[{[TAKE_KEY]: expect.any(String)}]]);
  });

  it('writes a new take and its day in one transaction', async () => {
    const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

    store.dispatch(addTake(buildTake({id: 'take-3'})));
    await store.dispatch(flushStorage());

    expect(setMany.mock.calls.map(([rows]) => Object.keys(rows))).toEqual([
      ['v1/take/day-1/take-3', 'v1/day/day-1'],
    ]);
  });

  it('writes nothing for a change to a transient slice', async () => {
    const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

    store.dispatch(retainFiles({retentionId: 'undo', filePaths: []}));
    await store.dispatch(flushStorage());

    expect(setMany).not.toHaveBeenCalled();
  });

  it('stores an edit while timers are paused', async () => {
    store.dispatch(editNote('Plane'));
    jest.clearAllTimers();
    await runMicrotasks();

    expect(getStoredNote()).toBe('Plane');
  });

  it('stores an edit between the batches of a large removal', async () => {
    const addedTakes = Array.from({length: 1000}, () => buildTake());
    store.dispatch(changeTakes({dayId: DAY_ID, addedTakes}));
    await runMicrotasks();
    const resumeFirstBatch = suspendNextCall(
      services.keyValueStorage,
      'removeMany',
    );
    const removedTakeIds = addedTakes.map(take => take.id);
    store.dispatch(changeTakes({dayId: DAY_ID, removedTakeIds}));
    await runMicrotasks();
    suspendNextCall(services.keyValueStorage, 'removeMany');

    store.dispatch(editNote('Plane'));
    resumeFirstBatch();
    await runMicrotasks();

    expect(getStoredNote()).toBe('Plane');
  });

  it('stores each keystroke of continuous typing before the next', async () => {
    const notes = ['P', 'Pl', 'Pla', 'Plan', 'Plane', 'Plane ', 'Plane o'];
    const storedNotes = [];

    for (const note of notes) {
      store.dispatch(editNote(note));
      await jest.advanceTimersByTimeAsync(50);
      storedNotes.push(getStoredNote());
    }

    expect(storedNotes).toEqual(notes);
  });
});

describe('a write in progress', () => {
  let resumeWrite;

  beforeEach(async () => {
    resumeWrite = suspendNextCall(services.keyValueStorage, 'setMany');
    store.dispatch(editNote('P'));
    await runMicrotasks();
  });

  it('is not overlapped by another write, even after its timeout', async () => {
    const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

    store.dispatch(editNote('Pl'));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(setMany).not.toHaveBeenCalled();
  });

  it('is followed by one write of all later edits', async () => {
    const setMany = jest.spyOn(services.keyValueStorage, 'setMany');
    for (const note of ['Pl', 'Pla', 'Plan']) {
      store.dispatch(editNote(note));
      await runMicrotasks();
    }

    resumeWrite();
    await runMicrotasks();

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(getStoredNote()).toBe('Plan');
  });

  it('counts as failed from 15 s until it finishes', async () => {
    await jest.advanceTimersByTimeAsync(15_000);
    expect(selectIsSaveFailed(store.getState())).toBe(true);

    resumeWrite();
    await runMicrotasks();
    expect(selectIsSaveFailed(store.getState())).toBe(false);
  });
});

describe('a failed write', () => {
  async function dispatchWithFullDisk(action) {
    services.keyValueStorage.isDiskFull = true;
    store.dispatch(action);
    await runMicrotasks();
    services.keyValueStorage.isDiskFull = false;
  }

  async function expectStateToBeStored() {
    expect(getPersistedSlices(await getStateAfterRestart(services))).toEqual(
      getPersistedSlices(store.getState()),
    );
  }

  it('is reported until a retry succeeds', async () => {
    await dispatchWithFullDisk(editNote('Plane'));
    await dispatchWithFullDisk(flushStorage());
    expect(selectIsSaveFailed(store.getState())).toBe(true);

    await store.dispatch(flushStorage());
    expect(selectIsSaveFailed(store.getState())).toBe(false);
  });

  it('is retried with every unsaved edit', async () => {
    await dispatchWithFullDisk(addTake(buildTake({take: 3})));
    await dispatchWithFullDisk(removeTake({dayId: DAY_ID, takeId: TAKE.id}));
    await dispatchWithFullDisk(updateSettings({mixerName: 'Ada Brandt'}));

    await store.dispatch(flushStorage());

    await expectStateToBeStored();
  });

  it('is retried by the next edit', async () => {
    await dispatchWithFullDisk(editNote('Plane'));

    store.dispatch(updateSettings({mixerName: 'Ada Brandt'}));
    await runMicrotasks();

    expect(getStoredNote()).toBe('Plane');
  });

  it('does not remove the row of a take that was restored meanwhile', async () => {
    await dispatchWithFullDisk(removeTake({dayId: DAY_ID, takeId: TAKE.id}));

    store.dispatch(restoreTake({dayId: DAY_ID, take: TAKE, index: 0}));
    await runMicrotasks();

    await expectStateToBeStored();
  });

  it('is completed by a retry after its second batch failed', async () => {
    const {setMany} = services.keyValueStorage;
    jest
      .spyOn(services.keyValueStorage, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('database or disk is full'));
    const addedTakes = Array.from({length: 1200}, () => buildTake());
    store.dispatch(changeTakes({dayId: DAY_ID, addedTakes}));
    await runMicrotasks();

    await store.dispatch(flushStorage());

    await expectStateToBeStored();
  });
});
