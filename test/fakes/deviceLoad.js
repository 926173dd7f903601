import {MAX_TRACK_COUNT} from '../../src/constants/limits';
import {createFakeRecorder} from './recorder';
import {createSimulatedBridge} from './simulatedBridge';
import {createFakeTimecodeNetwork} from './timecodeNetwork';

const TIMECODE_DEVICE_COUNT = 50;

/** Both links, with 16 armed tracks and 50 timecode devices. Returns `{services, fakes}`. */
export function createDeviceLoad() {
  const bridge = createSimulatedBridge({
    trackCount: MAX_TRACK_COUNT,
    armedTracks: Array.from({length: MAX_TRACK_COUNT}, (_, index) => index + 1),
  });
  const devices = Array.from({length: TIMECODE_DEVICE_COUNT}, (_, index) => ({
    id: `TC-${1000 + index}`,
    name: `Camera ${index + 1}`,
  }));
  const recorder = createFakeRecorder({bridges: [bridge]});
  const network = createFakeTimecodeNetwork({devices});
  return {
    services: {...recorder.services, ...network.services},
    fakes: {...recorder.fakes, ...network.fakes},
  };
}
