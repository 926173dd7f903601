import {buildState, buildTake, DAY_ID} from '../../../test/builders';
import {createStorageServices, openStore} from '../../../test/openStore';
import {seedStorage} from '../../../test/seedStorage';
import {flushStorage} from '../slices/storageStatus/thunks';
import {addTake} from '../slices/takes';

it('opens the stored state', async () => {
  const services = createStorageServices();
  const state = buildState({takes: [buildTake()]});
  await seedStorage(services, state);

  const store = await openStore(services);

  expect(store.getState()).toMatchObject(state);
});

it('keeps a new take across a restart', async () => {
  const services = createStorageServices();
  await seedStorage(services, buildState());
  const store = await openStore(services);
  const take = buildTake();

  store.dispatch(addTake(take));
  await store.dispatch(flushStorage());

  expect((await openStore(services)).getState().takes[DAY_ID]).toEqual([take]);
});
