import {Buffer} from 'buffer';
import {act, screen} from '@testing-library/react-native';
import {
  buildDay,
  buildProject,
  buildState,
  DAY_ID,
  PROJECT_ID,
} from '../../../test/builders';
import {buildFakePdf} from '../../../test/fakes/PdfView';
import {buildDocument} from '../../../test/fileRecordBuilders';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  pressTab,
} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {
  createEnvironmentWithFiles,
  listAllFiles,
} from '../../../test/storedFiles';
import {
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENTS_PER_PROJECT,
} from '../../constants/limits';
import {removeDay} from '../../stores/actions';

const SAVE_DELAY_MS = 1000;
const DAYS = [
  buildDay(),
  buildDay({id: 'day-2', dayNumber: 2, date: '2027-01-10', isCurrent: false}),
];
const SCRIPT = buildDocument();
const CALL_SHEETS = DAYS.map(day =>
  buildDocument({
    kind: 'callsheet',
    title: `Call sheet ${day.dayNumber}`,
    dayId: day.id,
    pages: 2,
  }),
);

async function openDocumentsTab({environment, ...stateFields} = {}) {
  const app = await renderApp({
    environment,
    state: buildState({days: DAYS, ...stateFields}),
  });
  await pressTab('Documents');
  return app;
}

async function pickFile({fakes}, file) {
  fakes.pickerLibrary.selectedFiles = [
    {name: 'Sides.pdf', bytes: buildFakePdf(), ...file},
  ];
  await pressButton('Import PDF');
}

const listDocuments = ({store}) => Object.values(store.getState().documents);

describe('the list', () => {
  const documents = [SCRIPT, ...CALL_SHEETS];

  it('says what to do when the project has no documents', async () => {
    await openDocumentsTab();
    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  });

  it('shows the documents of the current day and of the whole project', async () => {
    await openDocumentsTab({documents});
    expect(screen.getByText('Call sheet 1')).toBeOnTheScreen();
    expect(screen.getByText('Shooting script')).toBeOnTheScreen();
    expect(screen.queryByText('Call sheet 2')).toBeNull();
  });

  it('shows the documents of other days under All days', async () => {
    await openDocumentsTab({documents});
    await pressControl('radio', 'All days');
    expect(screen.getByText('Call sheet 2')).toBeOnTheScreen();
  });

  it('names the day when only other days have documents', async () => {
    await openDocumentsTab({documents: [CALL_SHEETS[1]]});
    expect(screen.getByText('Nothing for Day 1')).toBeOnTheScreen();
  });

  it('shows the documents of a project without days', async () => {
    await openDocumentsTab({days: [], documents: [SCRIPT]});
    expect(screen.getByText('Shooting script')).toBeOnTheScreen();
  });

  it('omits the documents of other projects', async () => {
    await openDocumentsTab({
      projects: [buildProject(), buildProject({id: 'project-2'})],
      documents: [buildDocument({projectId: 'project-2'})],
    });
    expect(screen.queryByText('Shooting script')).toBeNull();
  });
});

describe('import', () => {
  it('stores the file with the title, type and day that its name implies', async () => {
    const app = await openDocumentsTab();
    await pickFile(app, {name: 'Call_sheet 100%.PDF'});
    await pressButton('Add document');
    await advanceTime(SAVE_DELAY_MS);

    const [document] = listDocuments(app);
    expect(document).toMatchObject({
      title: 'Call sheet 100%',
      kind: 'callsheet',
      dayId: DAY_ID,
    });
    expect(listAllFiles(app.fakes)).toEqual([
      `/documents/${document.filePath}`,
    ]);
  });

  it('shows a document that was imported for another day', async () => {
    await pickFile(await openDocumentsTab(), {name: 'Sides day 2.pdf'});
    await pressButton('Add document');
    expect(
      screen.getByRole('button', {name: 'Sides day 2, Day 2'}),
    ).toBeOnTheScreen();
  });

  it.each([
    ['is not a PDF', {bytes: Buffer.from('GIF89a')}],
    ['is empty', {bytes: Buffer.alloc(0)}],
    ['is over 200 MB', {size: MAX_DOCUMENT_BYTES + 1}],
  ])('says that the file %s', async (cause, file) => {
    await pickFile(await openDocumentsTab(), file);
    expect(
      screen.getByText(new RegExp(`^“Sides.pdf” ${cause}`)),
    ).toBeOnTheScreen();
  });

  it('says that the copy failed on a full disk', async () => {
    const app = await openDocumentsTab();
    app.fakes.fileSystem.isDiskFull = true;
    await pickFile(app);
    expect(screen.getByText(/couldn’t be copied/)).toBeOnTheScreen();
  });

  it('shows nothing when the picker is cancelled', async () => {
    await openDocumentsTab();
    await pressButton('Import PDF');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.queryByText('New document')).toBeNull();
  });

  it('deletes the copy when the sheet is closed', async () => {
    const app = await openDocumentsTab();
    await pickFile(app);
    await pressButton('Close');
    await advanceTime(SAVE_DELAY_MS);
    expect(listAllFiles(app.fakes)).toEqual([]);
  });

  it('refuses past MAX_DOCUMENTS_PER_PROJECT', async () => {
    const documents = Array.from({length: MAX_DOCUMENTS_PER_PROJECT}, () =>
      buildDocument(),
    );
    await pickFile(await openDocumentsTab({documents}));
    expect(screen.getByText(/holds up to 2,000 documents/)).toBeOnTheScreen();
  });
});

describe('the document menu', () => {
  async function selectMenuItem(name) {
    const app = await openDocumentsTab({
      documents: [SCRIPT],
      environment: createEnvironmentWithFiles({
        [SCRIPT.filePath]: buildFakePdf(),
      }),
    });
    await pressButton('Options for Shooting script');
    await pressButton(name);
    return app;
  }

  it('saves a new title, type and day', async () => {
    const app = await selectMenuItem(/^Edit details/);
    await fillField('Title', ' Second unit ');
    await pressControl('radio', 'Call sheet');
    await pressButton('Day, Whole project');
    await pressControl('radio', 'Day 2 · 10 Jan');
    await pressButton('Save');
    expect(listDocuments(app)).toEqual([
      {...SCRIPT, title: 'Second unit', kind: 'callsheet', dayId: 'day-2'},
    ]);
  });

  it('refuses an empty title', async () => {
    const app = await selectMenuItem(/^Edit details/);
    await fillField('Title', ' ');
    await pressButton('Save');
    expect(screen.getByText('Give the document a title.')).toBeOnTheScreen();
    expect(listDocuments(app)).toEqual([SCRIPT]);
  });

  it('deletes the document and its file after confirmation', async () => {
    const app = await selectMenuItem('Delete document');
    await pressButton('Delete');
    await advanceTime(SAVE_DELAY_MS);
    expect(listDocuments(app)).toEqual([]);
    expect(listAllFiles(app.fakes)).toEqual([]);
  });
});

it('moves a document from its day to the whole project', async () => {
  const app = await openDocumentsTab({documents: [CALL_SHEETS[0]]});
  await pressButton('Options for Call sheet 1');
  await pressButton(/^Edit details/);
  await pressButton(/^Day, /);
  await pressControl('radio', /^Whole project/);
  await pressButton('Save');
  expect(listDocuments(app)[0].dayId).toBeNull();
});

it('keeps the documents of a deleted day under the whole project', async () => {
  const {store} = await openDocumentsTab({documents: [CALL_SHEETS[1]]});
  act(() => {
    store.dispatch(removeDay({projectId: PROJECT_ID, dayId: 'day-2'}));
  });
  expect(
    screen.getByRole('button', {name: 'Call sheet 2, Whole project · 2 pages'}),
  ).toBeOnTheScreen();
});
