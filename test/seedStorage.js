import {writeCloudTokens} from '../src/stores/persistence/cloudTokens';
import {createEmptyState} from '../src/stores/persistence/format';
import {createRowWriter} from '../src/stores/persistence/rowWriter';

/** Replaces the stored data with `state`, a result of `buildState`. Call it before the store is created. */
export async function seedStorage({keyValueStorage, secureStorage}, state) {
  const writeRows = createRowWriter(keyValueStorage, {
    storedState: createEmptyState(),
    damagedTakes: [],
    unreferencedKeys: await keyValueStorage.getAllKeys(),
  });
  await writeRows(state);
  await writeCloudTokens(secureStorage, state.settings.cloudTokens);
}
