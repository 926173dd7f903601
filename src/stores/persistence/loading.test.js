import {
  buildProject,
  buildState,
  buildTake,
  DAY_ID,
  PROJECT_ID,
} from '../../../test/builders';
import {
  buildDocument,
  buildReport,
  buildTakeWithMemo,
} from '../../../test/fileRecordBuilders';
import {createStorageServices, openStore} from '../../../test/openStore';
import {
  createSeededServices,
  getPersistedSlices,
  getStateAfterRestart,
  startStore,
  suspendNextCall,
} from '../../../test/storageScenario';
import {addProject} from '../actions';
import {DEFAULT_SETTINGS, updateSettings} from '../slices/settings';
import {selectLoadFailure} from '../slices/storageStatus/selectors';
import {flushStorage, retryLoad} from '../slices/storageStatus/thunks';
import {addTake} from '../slices/takes';

const TAKE = buildTakeWithMemo();

const addEmptyProject = () =>
  addProject({
    project: buildProject(),
    cast: [],
    trackTemplate: [],
    abbreviations: [],
  });

let services;
let rows;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createSeededServices({
    takes: [TAKE],
    documents: [buildDocument({id: 'document-1'})],
    reports: [buildReport()],
    settings: {cloudConnected: true, cloudTokens: {accessToken: 'access'}},
  });
  rows = services.keyValueStorage.rows;
});

afterEach(() => {
  jest.useRealTimers();
});

describe('a successful load', () => {
  it('opens a fresh install empty', async () => {
    const state = await getStateAfterRestart(createStorageServices());

    expect(getPersistedSlices(state)).toEqual(buildState({projects: []}));
  });

  it('restores the empty lists of a project', async () => {
    const emptyServices = createStorageServices();
    const store = await startStore(emptyServices);
    store.dispatch(addEmptyProject());
    await store.dispatch(flushStorage());

    expect(await getStateAfterRestart(emptyServices)).toMatchObject({
      abbreviations: {[PROJECT_ID]: []},
      cast: {[PROJECT_ID]: []},
      trackTemplates: {[PROJECT_ID]: []},
    });
  });

  it('restores the empty take list of a day', async () => {
    const state = await getStateAfterRestart(await createSeededServices());

    expect(state.takes).toEqual({[DAY_ID]: []});
  });

  it('writes no row', async () => {
    const signedOutServices = await createSeededServices({
      takes: [TAKE],
      reports: [buildReport()],
    });
    const setMany = jest.spyOn(signedOutServices.keyValueStorage, 'setMany');

    await startStore(signedOutServices);

    expect(setMany).not.toHaveBeenCalled();
  });

  it('gives a setting that is not stored its default', async () => {
    rows.set('v1/settings', JSON.stringify({menuTabs: ['Report']}));

    const {settings} = await getStateAfterRestart(services);

    expect(settings).toEqual({...DEFAULT_SETTINGS, menuTabs: ['Report']});
  });

  it('marks an interrupted upload as failed', async () => {
    const report = buildReport({uploadState: 'uploading'});

    const state = await getStateAfterRestart(
      await createSeededServices({reports: [report]}),
    );

    expect(state.reports[DAY_ID]).toEqual({
      ...report,
      uploadState: 'failed',
      error: 'The upload was interrupted',
    });
  });
});

const REQUIRED_KEYS = [
  'index',
  'v1/settings',
  'v1/project/project-1',
  'v1/cast/project-1',
  'v1/abbreviations/project-1',
  'v1/document/document-1',
  'v1/day/day-1',
];

describe('a failed load', () => {
  const copyStoredData = () => [
    new Map(rows),
    new Map(services.secureStorage.items),
    new Map(services.fileSystem.files),
  ];

  async function expectFailureWithoutWrites(expectedReason) {
    const expectedData = copyStoredData();

    const opening = openStore(services);
    await jest.advanceTimersByTimeAsync(30_000);
    const store = await opening;
    store.dispatch(updateSettings({mixerName: 'Ada Brandt'}));
    await store.dispatch(flushStorage());
    await jest.advanceTimersByTimeAsync(60_000);

    expect(selectLoadFailure(store.getState()).reason).toBe(expectedReason);
    expect(copyStoredData()).toEqual(expectedData);
  }

  it('changes nothing when a read rejects', async () => {
    services.keyValueStorage.isReadFailing = true;

    await expectFailureWithoutWrites('readFailed');
  });

  it('changes nothing when a read takes 30 s', async () => {
    suspendNextCall(services.keyValueStorage, 'getMany');

    await expectFailureWithoutWrites('timeout');
  });

  it('changes nothing when the format version is newer', async () => {
    rows.set('index', JSON.stringify({version: 1000}));

    await expectFailureWithoutWrites('newerVersion');
  });

  it.each([...REQUIRED_KEYS, 'v1/report/day-1'])(
    'changes nothing when %s is invalid JSON',
    async key => {
      rows.set(key, rows.get(key).slice(0, -1));

      await expectFailureWithoutWrites('invalidData');
    },
  );

  it.each(REQUIRED_KEYS)('changes nothing when %s has no fields', async key => {
    rows.set(key, '{}');

    await expectFailureWithoutWrites('invalidData');
  });

  it.each(REQUIRED_KEYS)('changes nothing when %s is missing', async key => {
    rows.delete(key);

    await expectFailureWithoutWrites('invalidData');
  });

  it('opens the data at a retry that succeeds', async () => {
    services.keyValueStorage.isReadFailing = true;
    const store = await openStore(services);

    services.keyValueStorage.isReadFailing = false;
    store.dispatch(retryLoad());
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().takes[DAY_ID]).toEqual([TAKE]);
  });
});

describe('a read that finishes after its timeout', () => {
  let resumeRead;
  let store;

  beforeEach(async () => {
    resumeRead = suspendNextCall(services.keyValueStorage, 'getMany');
    const opening = openStore(services);
    await jest.advanceTimersByTimeAsync(30_000);
    store = await opening;
  });

  it('opens the data', async () => {
    resumeRead();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().takes[DAY_ID]).toEqual([TAKE]);
  });

  it('does not replace the edits made after a retry', async () => {
    store.dispatch(retryLoad());
    await jest.advanceTimersByTimeAsync(0);
    const unsavedTake = buildTake();
    services.keyValueStorage.isDiskFull = true;
    store.dispatch(addTake(unsavedTake));

    resumeRead();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().takes[DAY_ID]).toEqual([TAKE, unsavedTake]);
  });
});
