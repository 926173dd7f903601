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
