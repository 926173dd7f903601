import {buildTake, DAY_ID, PROJECT_ID} from '../../../test/builders';
import {buildTakeWithMemo} from '../../../test/fileRecordBuilders';
import {
  createSeededServices,
  getStateAfterRestart,
  listProjectFiles,
  startStore,
} from '../../../test/storageScenario';
import {removeDay} from '../actions';
import {flushStorage} from '../slices/storageStatus/thunks';
import {addTake, removeTake} from '../slices/takes';

const FIRST_TAKE = buildTake({take: 1});
const DAMAGED_TAKE = buildTakeWithMemo({id: 'take-2', take: 2});
const LAST_TAKE = buildTakeWithMemo({take: 3});
const DAMAGED_KEY = 'v1/take/day-1/take-2';
const TRUNCATED_JSON = JSON.stringify(DAMAGED_TAKE).slice(0, 100);

let services;
let rows;

beforeEach(async () => {
  services = await createSeededServices({
    takes: [FIRST_TAKE, DAMAGED_TAKE, LAST_TAKE],
  });
  rows = services.keyValueStorage.rows;
  rows.set(DAMAGED_KEY, TRUNCATED_JSON);
});

async function startAndDispatch(action) {
  const store = await startStore(services);
  store.dispatch(action);
  await store.dispatch(flushStorage());
}

it.each([
  ['is invalid JSON', TRUNCATED_JSON],
  ['is missing', null],
  ['is not an object', '7'],
  ['has no note', JSON.stringify({...DAMAGED_TAKE, note: undefined})],
  ['has no track list', JSON.stringify({...DAMAGED_TAKE, tracks: null})],
  ['holds another take', JSON.stringify(FIRST_TAKE)],
  ['names another day', JSON.stringify({...DAMAGED_TAKE, dayId: 'day-2'})],
])('opens the other takes and reports a row that %s', async (_, json) => {
  rows.set(DAMAGED_KEY, json);

  const state = await getStateAfterRestart(services);

  expect(state.takes[DAY_ID]).toEqual([FIRST_TAKE, LAST_TAKE]);
  expect(state.storageStatus.damagedTakes).toEqual([
    {dayId: DAY_ID, takeId: 'take-2', index: 1},
  ]);
});

it('keeps the row across edits of its day and restarts', async () => {
  await startAndDispatch(addTake(buildTake()));
  await startAndDispatch(removeTake({dayId: DAY_ID, takeId: FIRST_TAKE.id}));
  await startStore(services);

  expect(rows.get(DAMAGED_KEY)).toBe(TRUNCATED_JSON);
});

it('keeps its memo file when that of another take is deleted', async () => {
  await startAndDispatch(removeTake({dayId: DAY_ID, takeId: LAST_TAKE.id}));
  await startStore(services);

  expect(await listProjectFiles(services)).toEqual([
    DAMAGED_TAKE.memos[0].filePath,
  ]);
});

it('opens a repaired row at its index', async () => {
  const addedTake = buildTake();
  await startAndDispatch(addTake(addedTake));

  rows.set(DAMAGED_KEY, JSON.stringify(DAMAGED_TAKE));

  const state = await getStateAfterRestart(services);
  expect(state.takes[DAY_ID]).toEqual([
    FIRST_TAKE,
    DAMAGED_TAKE,
    LAST_TAKE,
    addedTake,
  ]);
});

it('removes no unreferenced row after the partial load', async () => {
  rows.set('v1/take/day-1/take-9', '{}');

  await startStore(services);

  expect(rows.has('v1/take/day-1/take-9')).toBe(true);
});

it('removes the row with its day', async () => {
  await startAndDispatch(removeDay({projectId: PROJECT_ID, dayId: DAY_ID}));

  expect(rows.has(DAMAGED_KEY)).toBe(false);
});
