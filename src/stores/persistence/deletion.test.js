import {buildDay, DAY_ID, PROJECT_ID} from '../../../test/builders';
import {
  buildDocument,
  buildReport,
  buildTakeWithMemo,
} from '../../../test/fileRecordBuilders';
import {openStore} from '../../../test/openStore';
import {
  createSeededServices,
  listProjectFiles,
  startStore,
  suspendNextCall,
  writeFile,
} from '../../../test/storageScenario';
import {removeDay, removeProject} from '../actions';
import {addDocument, removeDocument} from '../slices/documents';
import {saveReport} from '../slices/reports';
import {releaseFiles, retainFiles} from '../slices/retainedFiles';
import {flushStorage} from '../slices/storageStatus/thunks';
import {removeMemo, removeTake, restoreTake} from '../slices/takes';

const TAKE = buildTakeWithMemo({id: 'take-1'});
const [MEMO] = TAKE.memos;
const DOCUMENT = buildDocument({id: 'document-1', dayId: DAY_ID});
const REPORT = buildReport();

const REMOVE_TAKE = removeTake({dayId: DAY_ID, takeId: TAKE.id});
const REMOVE_PROJECT = removeProject({
  projectId: PROJECT_ID,
  dayIds: [DAY_ID, 'day-2'],
});
const RETAIN_MEMO = retainFiles({
  retentionId: 'undo',
  filePaths: [MEMO.filePath],
});
const RELEASE_MEMO = releaseFiles({retentionId: 'undo'});

let services;
let store;
let initialKeys;
let initialFilePaths;

beforeEach(async () => {
  services = await createSeededServices({
    days: [buildDay(), buildDay({id: 'day-2', dayNumber: 2, isCurrent: false})],
    takes: [TAKE, buildTakeWithMemo({dayId: 'day-2'})],
    documents: [DOCUMENT],
    reports: [REPORT],
  });
  initialKeys = await services.keyValueStorage.getAllKeys();
  initialFilePaths = await listProjectFiles(services);
});

async function dispatchAndSave(...actions) {
  actions.forEach(action => store.dispatch(action));
  await store.dispatch(flushStorage());
}

const getRemovedKeys = () =>
  initialKeys.filter(key => !services.keyValueStorage.rows.has(key)).sort();

async function getDeletedFilePaths() {
  const filePaths = await listProjectFiles(services);
  return initialFilePaths.filter(filePath => !filePaths.includes(filePath));
}

describe('a deletion', () => {
  beforeEach(async () => {
    store = await startStore(services);
  });

  it('of a memo deletes its file', async () => {
    await dispatchAndSave(
      removeMemo({dayId: DAY_ID, takeId: TAKE.id, memoId: MEMO.id}),
    );

    expect(await getDeletedFilePaths()).toEqual([MEMO.filePath]);
  });

  it('of a take removes its row and its memo file', async () => {
    await dispatchAndSave(REMOVE_TAKE);

    expect(getRemovedKeys()).toEqual(['v1/take/day-1/take-1']);
    expect(await getDeletedFilePaths()).toEqual([MEMO.filePath]);
  });

  it('of a document removes its row and its file', async () => {
    await dispatchAndSave(removeDocument({documentId: DOCUMENT.id}));

    expect(getRemovedKeys()).toEqual(['v1/document/document-1']);
    expect(await getDeletedFilePaths()).toEqual([DOCUMENT.filePath]);
  });

  it('of a day removes its takes, memos and report, but not its documents', async () => {
    await dispatchAndSave(removeDay({projectId: PROJECT_ID, dayId: DAY_ID}));

    expect(getRemovedKeys()).toEqual([
      'v1/day/day-1',
      'v1/report/day-1',
      'v1/take/day-1/take-1',
    ]);
    expect(await getDeletedFilePaths()).toEqual([
      MEMO.filePath,
      REPORT.filePath,
    ]);
  });

  it('of a project removes its rows and its directory', async () => {
    await dispatchAndSave(REMOVE_PROJECT);

    expect((await services.keyValueStorage.getAllKeys()).sort()).toEqual([
      'index',
      'v1/settings',
    ]);
    expect(await services.fileStorage.listDirectories('projects')).toEqual([]);
  });

  it('of a project deletes the cached copies of shared reports', async () => {
    await services.fileStorage.exportFile(REPORT.filePath, 'Day_1.pdf');

    await dispatchAndSave(REMOVE_PROJECT);

    expect([...services.fileSystem.files.keys()]).toEqual([]);
  });

  it('of a project deletes its files although the removal of its rows fails', async () => {
    jest
      .spyOn(services.keyValueStorage, 'removeMany')
      .mockRejectedValue(new Error('database or disk is full'));

    await dispatchAndSave(REMOVE_PROJECT);

    expect(await listProjectFiles(services)).toEqual([]);
  });

  it('of a report by its regeneration deletes the previous file', async () => {
    await dispatchAndSave(saveReport(buildReport()));

    expect(await getDeletedFilePaths()).toEqual([REPORT.filePath]);
  });

  it('of a record that was never stored deletes its file', async () => {
    const document = buildDocument();
    await writeFile(services, document.filePath);

    await dispatchAndSave(
      addDocument(document),
      removeDocument({documentId: document.id}),
    );

    expect(await listProjectFiles(services)).toEqual(initialFilePaths);
  });

  it('keeps a file that another record references', async () => {
    await dispatchAndSave(
      addDocument(buildDocument({filePath: DOCUMENT.filePath})),
      removeDocument({documentId: DOCUMENT.id}),
    );

    expect(await getDeletedFilePaths()).toEqual([]);
  });

  it.each(['', 'projects', 'projects/', 'projects/project-1/..'])(
    'deletes nothing for the filePath "%s"',
    async filePath => {
      const deletePath = jest.spyOn(services.fileStorage, 'deletePath');
      const document = buildDocument({filePath});

      await dispatchAndSave(
        addDocument(document),
        removeDocument({documentId: document.id}),
      );

      expect(deletePath).not.toHaveBeenCalled();
    },
  );

  it('keeps the file until the deletion is stored', async () => {
    services.keyValueStorage.isDiskFull = true;
    await dispatchAndSave(REMOVE_TAKE);
    expect(await getDeletedFilePaths()).toEqual([]);

    services.keyValueStorage.isDiskFull = false;
    await store.dispatch(flushStorage());
    expect(await getDeletedFilePaths()).toEqual([MEMO.filePath]);
  });

  it('keeps the file until Undo expires', async () => {
    await dispatchAndSave(REMOVE_TAKE, RETAIN_MEMO);
    expect(await getDeletedFilePaths()).toEqual([]);

    await dispatchAndSave(RELEASE_MEMO);
    expect(await getDeletedFilePaths()).toEqual([MEMO.filePath]);
  });

  it('keeps the file after Undo', async () => {
    await dispatchAndSave(RETAIN_MEMO, REMOVE_TAKE);

    await dispatchAndSave(
      RELEASE_MEMO,
      restoreTake({dayId: DAY_ID, take: TAKE, index: 0}),
    );

    expect(await getDeletedFilePaths()).toEqual([]);
  });

  it('that fails to delete a file is completed by the next start', async () => {
    jest
      .spyOn(services.fileSystem, 'unlink')
      .mockRejectedValueOnce(new Error('EBUSY'));
    await dispatchAndSave(REMOVE_TAKE);
    expect(await getDeletedFilePaths()).toEqual([]);

    await startStore(services);
    expect(await getDeletedFilePaths()).toEqual([MEMO.filePath]);
  });
});

describe('the start-up sweep', () => {
  const UNREFERENCED_PATH = 'projects/project-1/memos/unreferenced.m4a';

  it('deletes an unreferenced file and no other', async () => {
    await writeFile(services, UNREFERENCED_PATH);

    await startStore(services);

    expect(await listProjectFiles(services)).toEqual(initialFilePaths);
  });

  it('deletes the directory of a deleted project', async () => {
    await writeFile(services, 'projects/project-2/reports/report.pdf');

    await startStore(services);

    expect(await services.fileStorage.listDirectories('projects')).toEqual([
      'projects/project-1',
    ]);
  });

  it('removes an unreferenced row and no other', async () => {
    services.keyValueStorage.rows.set('v1/take/day-3/take-9', '{}');

    await startStore(services);

    expect(await services.keyValueStorage.getAllKeys()).toEqual(initialKeys);
  });

  it('keeps a new file whose record has not been added yet', async () => {
    const resumeListing = suspendNextCall(services.fileSystem, 'readDir');
    store = await openStore(services);
    await writeFile(services, UNREFERENCED_PATH);

    resumeListing();
    await store.dispatch(flushStorage());

    expect(await listProjectFiles(services)).toContain(UNREFERENCED_PATH);
  });

  it('does not prevent later deletions when its listing fails', async () => {
    jest
      .spyOn(services.fileSystem, 'readDir')
      .mockRejectedValueOnce(new Error('EACCES'));
    store = await startStore(services);

    await dispatchAndSave(REMOVE_TAKE);

    expect(await getDeletedFilePaths()).toEqual([MEMO.filePath]);
  });
});
