import {startRecorderSync} from './slices/recorder/sync';
import {createAppStore} from '.';

const appStores = new WeakMap();

/**
 * Returns the one `{store, persistor}` of `services`. Android mounts the root
 * component again when it recreates the activity, and two stores would overwrite each other.
 */
export default function getAppStore(services) {
  if (!appStores.has(services)) {
    const appStore = createAppStore(services);
    startRecorderSync(appStore, services);
    appStores.set(services, appStore);
  }
  return appStores.get(services);
}
