import {render} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import App from '../src/App';
import getAppStore from '../src/stores/getAppStore';
import {installFakeClock} from './fakeClock';
import {replaceRecorderLink} from './fakes/recorder';
import {advanceTime, installFakeAppState} from './interactions';
import {seedStorage} from './seedStorage';
import {createTestServices} from './testServices';
import {VIEWPORTS} from './viewports';

/**
 * Starts the whole app on fake timers. Without `state`, it opens what `environment`
 * has stored, which by default is nothing. `environment` is a `createTestServices()` result.
 */
export async function renderApp({
  state,
  viewport = 'phone',
  now,
  environment = createTestServices(),
} = {}) {
  installFakeClock(now);
  installFakeAppState();
  const size = {...VIEWPORTS[viewport], scale: 2, fontScale: 1};
  Dimensions.set({window: size, screen: size});

  // A new object gets a new store.
  const services = {...environment.services};
  if (state) {
    await seedStorage(services, state);
  }
  const view = render(<App services={services} />);
  await advanceTime(0);

  return {
    ...environment,
    store: getAppStore(services).store,
    /** Closes the app and starts it again on the same storage. */
    restartApp() {
      view.unmount();
      replaceRecorderLink(environment);
      return renderApp({viewport, now: Date.now(), environment});
    },
  };
}
