import {screen} from '@testing-library/react-native';
import {
  buildCastMember,
  buildState,
  buildTake,
  DAY_ID,
  PROJECT_ID,
} from '../../../test/builders';
import {
  advanceTime,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {buildRecorderWav, buildTextFile} from '../../../test/wavFiles';
import {MAX_IMPORT_FILE_COUNT, MAX_TAKES_PER_DAY} from '../../constants/limits';

// Small limits keep the tests that exceed them quick.
jest.mock('../../constants/limits', () => ({
  ...jest.requireActual('../../constants/limits'),
  MAX_IMPORT_FILE_COUNT: 5,
  MAX_TAKES_PER_DAY: 4,
}));

const LOGGED_TAKE = buildTake({startTc: '10:00:03:00', note: 'Good'});
const FILES = [
  buildRecorderWav(),
  buildRecorderWav({take: 2, startTc: '10:05:00:00'}),
];
const OTHER_RATE_FILE = buildRecorderWav({
  name: 'playback.wav',
  frameRate: '24',
});
const OTHER_RATE_REASON = 'Recorded at 24 fps. This project is 25 fps.';
const CAST_CSV = buildTextFile('report.csv', [
  'Scene,Take,Track 1,Track 1 Character,Track 1 Cast',
  '1,1,Lav,Mara,Ines Okafor',
  '1,2,Lav,Jonas,Tom Lindqvist',
]);

let app;

const getTakes = ({store} = app) => store.getState().takes[DAY_ID];
const listCharacters = () =>
  app.store
    .getState()
    .cast[PROJECT_ID].filter(member => !member.isRemoved)
    .map(member => member.character);

async function openImport() {
  app = await renderApp({
    state: buildState({takes: [LOGGED_TAKE], cast: [buildCastMember()]}),
  });
  await pressButton('Import from recorder');
}

async function pickFiles(files, buttonName = 'Choose files') {
  app.fakes.pickerLibrary.selectedFiles = files;
  await pressButton(buttonName);
}

async function importFiles(files) {
  await pickFiles(files);
  await pressButton(/^Import \d/);
}

function expectOriginalLog() {
  expect(getTakes()).toEqual([{...LOGGED_TAKE, updatedAt: expect.any(String)}]);
}

describe('reading', () => {
  const READ_MS = 1000;

  function delayReads() {
    const {fileSystem} = app.fakes;
    const {read} = fileSystem;
    return jest
      .spyOn(fileSystem, 'read')
      .mockImplementation(async (...args) => {
        await new Promise(resolve => setTimeout(resolve, READ_MS));
        return read(...args);
      });
  }

  beforeEach(openImport);

  it('shows the progress', async () => {
    delayReads();
    await pickFiles(FILES);
    await advanceTime(READ_MS);
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('stops at %s', async buttonName => {
    const read = delayReads();
    await pickFiles(FILES);
    await pressButton(buttonName);
    await advanceTime(5 * READ_MS);
    expect(read).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/2 files/)).toBeNull();
  });

  it('refuses more than MAX_IMPORT_FILE_COUNT files', async () => {
    await pickFiles(Array(MAX_IMPORT_FILE_COUNT + 1).fill(FILES[0]));
    expect(
      screen.getByText('That’s 6 files. Choose up to 5 at a time.'),
    ).toBeOnTheScreen();
  });

  it('shows a failure of the picker', async () => {
    app.fakes.pickerLibrary.selectFiles = () =>
      Promise.reject(new Error('EIO'));
    await pressButton('Choose files');
    expect(screen.getByText(/The files couldn’t be opened/)).toBeOnTheScreen();
  });

  it('gives the reasons when no file is usable', async () => {
    await pickFiles([OTHER_RATE_FILE]);
    expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
    expect(screen.getByText(OTHER_RATE_REASON)).toBeOnTheScreen();
  });
});

describe('review', () => {
  beforeEach(openImport);

  it('saves nothing', async () => {
    await pickFiles(FILES);
    expect(getTakes()).toEqual([LOGGED_TAKE]);
  });

  it('shows the typed value that will be replaced', async () => {
    await pickFiles(FILES);
    expect(
      screen.getByRole('checkbox', {name: /10:00:02:00 replaces 10:00:03:00/}),
    ).toBeChecked();
  });

  it('lists an unusable file beside the others', async () => {
    await pickFiles([OTHER_RATE_FILE, ...FILES]);
    expect(screen.getByText(OTHER_RATE_REASON)).toBeOnTheScreen();
    expect(screen.getByText('1 new · 1 updated')).toBeOnTheScreen();
  });

  it('starts a file of another day unticked', async () => {
    await pickFiles([buildRecorderWav({take: 9, date: '2027-01-08'})]);
    expect(
      screen.getByRole('checkbox', {name: /12 \/ A \/ 9, 8 Jan/}),
    ).not.toBeChecked();
  });

  it('omits an unticked take', async () => {
    await pickFiles(FILES);
    await pressControl('checkbox', /^Import take 12 \/ A \/ 2/);
    await pressButton(/^Import 1 take/);
    expect(getTakes()).toHaveLength(1);
  });

  it('keeps the value that is chosen in the sheet', async () => {
    await pickFiles(FILES);
    await pressButton('Choose what to keep in take 12 / A / 1');
    await pressControl('radio', 'Timecode, Your log: 10:00:03:00');
    await pressButton('Done');
    await pressButton(/^Import 2 takes/);
    expect(getTakes()[0]).toMatchObject({
      startTc: '10:00:03:00',
      fileName: '12AT1.WAV',
    });
  });

  it('forgets its choices when other files are picked', async () => {
    await pickFiles([FILES[0]]);
    await pressControl('checkbox', /^Import take/);
    await pickFiles([FILES[1]], 'Choose other files');
    expect(screen.getByRole('checkbox', {name: /^Import take/})).toBeChecked();
  });

  it('refuses to exceed MAX_TAKES_PER_DAY', async () => {
    const rows = Array.from(
      {length: MAX_TAKES_PER_DAY},
      (_, index) => `1,${index + 1}`,
    );
    await pickFiles([buildTextFile('report.csv', ['Scene,Take', ...rows])]);
    expect(screen.getByText(/Untick 1 new take/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: /^Import 4 takes/}),
    ).toBeDisabled();
  });
});

describe('saving', () => {
  beforeEach(openImport);

  it('stores the updated and the new take', async () => {
    await importFiles(FILES);
    expect(getTakes(await app.restartApp())).toMatchObject([
      {
        id: LOGGED_TAKE.id,
        startTc: '10:00:00:00',
        fileName: '12AT1.WAV',
        note: 'Good',
      },
      {scene: '12', slate: 'A', take: 2, endTc: '10:05:02:00'},
    ]);
  });

  it('offers no change for the same files', async () => {
    await importFiles(FILES);
    await pressButton('Show takes');
    await pressButton('Import from recorder');
    await pickFiles(FILES);
    expect(screen.getByText('Nothing to change')).toBeOnTheScreen();
  });

  it('restores the log at Undo import', async () => {
    await importFiles(FILES);
    await pressButton('Undo import');
    expectOriginalLog();
  });

  it('still offers Undo on the Report tab', async () => {
    await importFiles(FILES);
    await pressButton('Show takes');
    await pressButton('Undo');
    expectOriginalLog();
  });

  it('adds only the missing cast members', async () => {
    await importFiles([CAST_CSV]);
    expect(listCharacters()).toEqual(['Mara', 'Jonas']);
  });

  it('removes the added cast members at Undo import', async () => {
    await importFiles([CAST_CSV]);
    await pressButton('Undo import');
    expect(listCharacters()).toEqual(['Mara']);
  });
});
