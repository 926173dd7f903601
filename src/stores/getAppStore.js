import {createAppStore} from '.';

const appStores = new WeakMap();

/**
 * Returns the one `{store, persistor}` of `services`. Android mounts the root
 * component again when it recreates the activity, and two stores would overwrite each other.
 */
export default function getAppStore(services) {
  if (!appStores.has(services)) {
    appStores.set(services, createAppStore(services));
  }
  return appStores.get(services);
}
