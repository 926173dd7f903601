import {createRecorderLink} from '../../src/services/recorderLink';
import {createFakeBleManager} from './bleManager';
import {createSimulatedBridge} from './simulatedBridge';

/** The real link over a fake BLE manager. `fakes.bridge` is the first of `bridges`. */
export function createFakeRecorder({
  bridges = [createSimulatedBridge()],
  platform,
} = {}) {
  const bleManager = createFakeBleManager({bridges, platform});
  return {
    services: {recorderLink: createRecorderLink(() => bleManager)},
    fakes: {bleManager, bridge: bridges[0]},
  };
}

/** Gives `services` the new link of a restarted process. The bridge keeps its state. */
export function replaceRecorderLink({services, fakes}) {
  services.recorderLink.disconnect();
  services.recorderLink = createRecorderLink(() => fakes.bleManager);
}
