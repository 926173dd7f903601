import {buildState, buildTake} from './builders';
import {pressButton} from './interactions';
import {renderApp} from './renderApp';
import {createTestServices} from './testServices';

/** Starts the app with one take and, by default, a connected account, and opens the Report preview. */
export async function openDeliveryPanel({
  isSignedIn = true,
  environment = createTestServices(),
} = {}) {
  const {cloudServer} = environment.fakes;
  const settings = isSignedIn ? cloudServer.createSignedInSettings() : {};
  const app = await renderApp({
    environment,
    state: buildState({takes: [buildTake()], settings}),
  });
  await pressButton('Generate PDF');
  return app;
}
