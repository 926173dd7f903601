import {screen, act} from '@testing-library/react-native';
import {
  buildDay,
  buildState,
  buildTake,
  DAY_ID,
  PROJECT_ID,
} from '../../../../test/builders';
import {buildTakeWithMemo} from '../../../../test/fileRecordBuilders';
import {
  advanceTime,
  fillField,
  pressButton,
  setAppState,
} from '../../../../test/interactions';
import {renderApp} from '../../../../test/renderApp';
import {seedStorage} from '../../../../test/seedStorage';
import {suspendNextCall, writeFile} from '../../../../test/storageScenario';
import {createTestServices} from '../../../../test/testServices';
import {UNDO_TIMEOUT_MS} from '../../../constants/limits';
import * as takeNumbering from '../../../domain/takeNumbering';
import {removeDay} from '../../../stores/actions';
import * as migrations from '../../../stores/persistence/migrations';

const TAKE = buildTakeWithMemo({id: 'take-1'});
const TAKE_ROW = /^Take 12 \/ A \/ 1/;
const SAVE_FAILED_TEXT = /^Changes not saved/;

let environment;
let keyValueStorage;

const startApp = () => renderApp({environment});
const expectTakeRow = () =>
  expect(screen.getByRole('button', {name: TAKE_ROW})).toBeOnTheScreen();

beforeEach(async () => {
  environment = createTestServices();
  ({keyValueStorage} = environment.services);
  await seedStorage(
    environment.services,
    buildState({
      days: [
        buildDay(),
        buildDay({id: 'day-2', dayNumber: 2, isCurrent: false}),
      ],
      takes: [
        buildTake({id: 'take-2', take: 2}),
        TAKE,
        buildTake({id: 'take-3', dayId: 'day-2'}),
      ],
    }),
  );
});

describe('launch', () => {
  it('shows progress once the load has taken a second', async () => {
    suspendNextCall(keyValueStorage, 'getMany');
    await startApp();
    expect(screen.queryByText('Opening your projects…')).toBeNull();

    await advanceTime(1000);

    expect(screen.getByText('Opening your projects…')).toBeOnTheScreen();
  });

  it('opens the takes at Retry after a failed read', async () => {
    keyValueStorage.isReadFailing = true;
    await startApp();
    expect(screen.getByText('Can’t read your projects')).toBeOnTheScreen();

    keyValueStorage.isReadFailing = false;
    await pressButton('Retry');

    expectTakeRow();
  });

  it('opens the takes at Retry after a read that takes 30 s', async () => {
    suspendNextCall(keyValueStorage, 'getMany');
    await startApp();
    await advanceTime(30_000);
    expect(screen.getByText('Storage isn’t responding')).toBeOnTheScreen();

    await pressButton('Retry');

    expectTakeRow();
  });

  it('shows the time and the error of a Retry that fails', async () => {
    keyValueStorage.isReadFailing = true;
    await startApp();

    await pressButton('Retry');

    expect(
      screen.getByText('Tried again at 14:32:00 · Details: disk I/O error'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['{"version":', 'Some saved data is damaged'],
    ['{"version":1000}', 'Update Tailslate'],
  ])('explains the index row %s', async (json, expectedTitle) => {
    keyValueStorage.rows.set('index', json);

    await startApp();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
  });

  it('explains a failed migration', async () => {
    const failMigration = () => {
      throw new TypeError('take.tracks is not iterable');
    };
    const replacedProperty = jest.replaceProperty(migrations, 'MIGRATIONS', [
      failMigration,
    ]);

    await startApp();
    replacedProperty.restore();

    expect(screen.getByText('Can’t update your projects')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  let app;

  async function expectNoteAfterRestart() {
    await app.restartApp();
    expect(
      screen.getByRole('button', {name: /^Take .*Plane overhead/}),
    ).toBeOnTheScreen();
  }

  beforeEach(async () => {
    app = await startApp();
    keyValueStorage.isDiskFull = true;
    await pressButton(TAKE_ROW);
    await fillField('Note', 'Plane overhead');
  });

  it('shows a banner that stays across screens and time', async () => {
    expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();

    await pressButton('Back');
    await advanceTime(60_000);

    expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();
  });

  it('keeps the banner when Retry fails', async () => {
    await pressButton('Retry');

    expect(screen.getByText(/^Still not saved/)).toBeOnTheScreen();
    expect(screen.getByText(SAVE_FAILED_TEXT)).toBeOnTheScreen();
  });

  it('stores the edit and removes the banner when Retry succeeds', async () => {
    keyValueStorage.isDiskFull = false;

    await pressButton('Retry');

    expect(screen.queryByText(SAVE_FAILED_TEXT)).toBeNull();
    await expectNoteAfterRestart();
  });

  it.each(['inactive', 'background', 'active'])(
    'is retried when the app becomes %s',
    async appState => {
      keyValueStorage.isDiskFull = false;

      await setAppState(appState);

      await expectNoteAfterRestart();
    },
  );
});

describe('a damaged take', () => {
  const MESSAGE =
    '1 damaged take on Day 1 of Night Run can’t be shown or printed.';

  beforeEach(() => {
    keyValueStorage.rows.set('v1/take/day-1/take-2', '{"id":');
  });

  it('is reported above the other takes', async () => {
    await startApp();

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expectTakeRow();
  });

  it('is counted with those of other days', async () => {
    keyValueStorage.rows.delete('v1/take/day-2/take-3');

    await startApp();

    expect(
      screen.getByText(
        /^2 damaged takes on Day 1 of Night Run and 1 other day /,
      ),
    ).toBeOnTheScreen();
  });

  it('is reported again at the start after Dismiss', async () => {
    const {restartApp} = await startApp();
    await pressButton('Dismiss');
    expect(screen.queryByText(MESSAGE)).toBeNull();

    await restartApp();

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  it('is no longer reported once its day is deleted', async () => {
    const {store} = await startApp();

    await act(async () =>
      store.dispatch(removeDay({projectId: PROJECT_ID, dayId: DAY_ID})),
    );

    expect(screen.queryByText(/damaged take/)).toBeNull();
  });
});

describe('the memo file of a deleted take', () => {
  const [{filePath}] = TAKE.memos;
  const hasFile = () => environment.services.fileStorage.hasFile(filePath);

  beforeEach(async () => {
    await writeFile({...environment.services, ...environment.fakes}, filePath);
    await startApp();
    await pressButton(TAKE_ROW);
    await pressButton('Delete take');
    await pressButton('Delete');
  });

  it('is deleted when Undo expires', async () => {
    await advanceTime(UNDO_TIMEOUT_MS - 1);
    expect(await hasFile()).toBe(true);

    await advanceTime(1000);
    expect(await hasFile()).toBe(false);
  });

  it('stays after Undo', async () => {
    await advanceTime(1000);
    await pressButton('Undo');
    await advanceTime(UNDO_TIMEOUT_MS);

    expect(await hasFile()).toBe(true);
  });
});

describe('an error during rendering', () => {
  let failingFunction;

  beforeEach(async () => {
    await startApp();
    // React logs the error that its boundary catches.
    console.error.mockImplementationOnce(() => {});
    failingFunction = jest
      .spyOn(takeNumbering, 'findDuplicateTakeIds')
      .mockImplementation(() => {
        throw new TypeError('takes is not iterable');
      });
    keyValueStorage.isDiskFull = true;
    await pressButton(/^New take/);
  });

  afterEach(() => {
    failingFunction.mockRestore();
  });

  it('restarts on the Projects list although the error would repeat', async () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Restart');

    expect(
      screen.getByRole('button', {name: /^Open Night Run/}),
    ).toBeOnTheScreen();
  });

  it('keeps an unsaved take across Restart', async () => {
    failingFunction.mockRestore();

    await pressButton('Restart');
    await pressButton(/^Open Night Run/);

    expect(
      screen.getByRole('button', {name: /^Take 12 \/ A \/ 3/}),
    ).toBeOnTheScreen();
  });
});
