import {buildTake, DAY_ID} from '../../../test/builders';
import {
  createSeededServices,
  getStateAfterRestart,
  startSeededStore,
  suspendNextCall,
} from '../../../test/storageScenario';
import {updateSettings} from '../slices/settings';
import {flushStorage} from '../slices/storageStatus/thunks';
import {addTake} from '../slices/takes';

const SIGNED_IN = {
  cloudConnected: true,
  cloudTokens: {accessToken: 'secret-access', refreshToken: 'secret-refresh'},
};
const SIGNED_OUT = {cloudConnected: false, cloudTokens: null};

async function saveSettings(store, changes) {
  store.dispatch(updateSettings(changes));
  await store.dispatch(flushStorage());
}

const getSettingsAfterRestart = async services =>
  (await getStateAfterRestart(services)).settings;

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('signing in', () => {
  let services;
  let store;

  beforeEach(async () => {
    ({services, store} = await startSeededStore());
  });

  it('persists across a restart', async () => {
    await saveSettings(store, SIGNED_IN);

    expect(await getSettingsAfterRestart(services)).toMatchObject(SIGNED_IN);
  });

  it('writes no token to keyValueStorage', async () => {
    await saveSettings(store, SIGNED_IN);

    expect([...services.keyValueStorage.rows.values()].join()).not.toContain(
      'secret',
    );
  });

  it('repeats a failed keychain write at the next save', async () => {
    services.secureStorage.isFailing = true;
    await saveSettings(store, SIGNED_IN);

    services.secureStorage.isFailing = false;
    await saveSettings(store, {mixerName: 'Ada Brandt'});

    expect(await getSettingsAfterRestart(services)).toMatchObject(SIGNED_IN);
  });

  it('does not delay a take while the keychain write is pending', async () => {
    const take = buildTake();
    suspendNextCall(services.secureStorage, 'setItem');
    store.dispatch(updateSettings(SIGNED_IN));
    await jest.advanceTimersByTimeAsync(0);

    store.dispatch(addTake(take));
    await jest.advanceTimersByTimeAsync(0);

    expect((await getStateAfterRestart(services)).takes[DAY_ID]).toEqual([
      take,
    ]);
  });
});

it('removes the keychain entry at sign-out', async () => {
  const {services, store} = await startSeededStore({settings: SIGNED_IN});

  await saveSettings(store, SIGNED_OUT);

  expect(services.secureStorage.items.size).toBe(0);
});

it('discards a keychain entry unless cloudConnected is set', async () => {
  const {services, store} = await startSeededStore({
    settings: {...SIGNED_IN, cloudConnected: false},
  });

  expect(store.getState().settings).toMatchObject(SIGNED_OUT);
  expect(services.secureStorage.items.size).toBe(0);
});

describe('a connected account starts signed out', () => {
  let services;

  beforeEach(async () => {
    services = await createSeededServices({
      settings: {...SIGNED_IN, mixerName: 'Ada Brandt'},
    });
  });

  async function expectSignedOutStart() {
    const settings = getSettingsAfterRestart(services);
    await jest.advanceTimersByTimeAsync(3000);
    expect(await settings).toMatchObject({
      ...SIGNED_OUT,
      mixerName: 'Ada Brandt',
    });
  }

  it('when the keychain read rejects', async () => {
    services.secureStorage.isFailing = true;

    await expectSignedOutStart();
  });

  it('when the keychain read takes 3 s', async () => {
    suspendNextCall(services.secureStorage, 'getItem');

    await expectSignedOutStart();
  });

  it('when the entry is missing, as after a restore to another device', async () => {
    services.secureStorage.items.clear();

    await expectSignedOutStart();
  });

  it('when the entry is invalid JSON', async () => {
    services.secureStorage.items.set('cloudTokens', '{');

    await expectSignedOutStart();
  });
});
