import {createFixtureServices} from '../../../test/fixtures/storedData';
import {getStateAfterRestart, startStore} from '../../../test/storageScenario';
import {selectLoadFailure} from '../slices/storageStatus/selectors';
import {MIGRATIONS} from './migrations';

// Makes this app a later version, with one migration from the version 1 fixture.
jest.mock('./migrations', () => ({MIGRATIONS: [jest.fn()]}));

const [migrate] = MIGRATIONS;

function countMigration(state) {
  const entries = Object.entries(state.takes).map(([dayId, takes]) => [
    dayId,
    takes.map(take => ({
      ...take,
      migrationCount: (take.migrationCount ?? 0) + 1,
    })),
  ]);
  return {...state, takes: Object.fromEntries(entries)};
}

const getMigrationCounts = state =>
  new Set(
    Object.values(state.takes)
      .flat()
      .map(take => take.migrationCount),
  );

let services;
let rows;

beforeEach(async () => {
  migrate.mockImplementation(countMigration);
  services = await createFixtureServices();
  rows = services.keyValueStorage.rows;
});

it('migrates the data once', async () => {
  await startStore(services);

  expect(getMigrationCounts(await getStateAfterRestart(services))).toEqual(
    new Set([1]),
  );
});

it('removes the rows of the previous version', async () => {
  const expectedKeys = [...rows.keys()].map(key => key.replace('v1/', 'v2/'));

  await startStore(services);

  expect(new Set(rows.keys())).toEqual(new Set(expectedKeys));
});

it('repeats a migration whose index was not written', async () => {
  const previousRows = new Map(rows);
  await startStore(services);
  previousRows.forEach((json, key) => rows.set(key, json));

  expect(getMigrationCounts(await getStateAfterRestart(services))).toEqual(
    new Set([1]),
  );
});

it('keeps the previous rows while the migrated ones cannot be written', async () => {
  const expectedRows = new Map(rows);
  jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockRejectedValue(new Error('database or disk is full'));

  await startStore(services);

  expect(rows).toEqual(expectedRows);
});

it('keeps a damaged take row of the previous version', async () => {
  const takeKey = [...rows.keys()].find(key => key.startsWith('v1/take/'));
  rows.set(takeKey, '{"id":');

  await startStore(services);
  await startStore(services);

  expect(rows.get(takeKey)).toBe('{"id":');
});

it('changes nothing and reports a migration that throws', async () => {
  const expectedRows = new Map(rows);
  migrate.mockImplementation(() => {
    throw new TypeError('take.tracks is not iterable');
  });

  const state = await getStateAfterRestart(services);

  expect(selectLoadFailure(state).reason).toBe('migrationFailed');
  expect(rows).toEqual(expectedRows);
});
