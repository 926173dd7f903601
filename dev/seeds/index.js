import {seedStorage} from '../../test/seedStorage';
import {buildLongNamesState} from './longNames';
import {addSampleDocuments} from './sampleDocuments';
import {buildSampleState} from './sampleProduction';

const STATE_BUILDERS = {
  none: () => null,
  sample: fileSystem => addSampleDocuments(buildSampleState(), fileSystem),
  long: buildLongNamesState,
  // Set by an end-to-end test before the page loads.
  injected: () => window.injectedState,
};

/** Stores the seed's state on the first visit. Later visits keep the user's changes. */
export async function seedIfEmpty({seedName, services, fileSystem}) {
  if (!Object.hasOwn(STATE_BUILDERS, seedName)) {
    throw new RangeError(
      `seed must be one of ${Object.keys(STATE_BUILDERS).join(', ')}, received ${seedName}`,
    );
  }
  const isEmpty = (await services.keyValueStorage.getAllKeys()).length === 0;
  const state = isEmpty ? await STATE_BUILDERS[seedName](fileSystem) : null;
  if (state) {
    await seedStorage(services, state);
  }
}
