import {act} from '@testing-library/react-native';
import getAppStore from '../src/stores/getAppStore';
import {selectNewestNotice} from '../src/stores/slices/recorder/selectors';
import {selectTakesByDayId} from '../src/stores/slices/takes/selectors';
import {buildState, buildTake, DAY_ID} from './builders';
import {installFakeClock} from './fakeClock';
import {replaceRecorderLink} from './fakes/recorder';
import {advanceTime, installFakeAppState} from './interactions';
import {seedStorage} from './seedStorage';
import {createTestServices} from './testServices';

/** A take that was logged before the connection. */
export function buildEarlierTake(fields) {
  return buildTake({
    createdAt: new Date(2027, 0, 9, 14).toISOString(),
    ...fields,
  });
}

/** Runs `operation` on a fake device, then the promises and renders that follow. */
export async function operateDevice(operation) {
  await act(async () => {
    operation();
  });
  await advanceTime(0);
}

export function connectBridge({services, fakes}) {
  fakes.permissionLibrary.statuses.bluetooth = 'granted';
  return operateDevice(() => services.recorderLink.connect(fakes.bridge));
}

/** Moves the clock without running a timer, as on Android with the screen locked. */
export function advanceClockOnly(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

async function startStore(environment) {
  installFakeAppState();
  const {store} = getAppStore({...environment.services});
  await advanceTime(0);
  return {
    ...environment.services,
    ...environment.fakes,
    store,
    getTakes: (dayId = DAY_ID) => selectTakesByDayId(store.getState(), dayId),
    getNotice: () => selectNewestNotice(store.getState()),
    setInRange: isInRange =>
      operateDevice(() => environment.fakes.bleManager.setInRange(isInRange)),
    /** `runWhileClosed` runs between the two processes. */
    restartStore(runWhileClosed) {
      replaceRecorderLink(environment);
      runWhileClosed?.();
      return startStore(environment);
    },
  };
}

/** Starts the store without a UI and connects the simulated bridge. `records` go to `buildState`. */
export async function openConnectedStore({now, ...records} = {}) {
  installFakeClock(now);
  const environment = createTestServices();
  await seedStorage(environment.services, buildState(records));
  const scenario = await startStore(environment);
  await connectBridge(environment);
  return scenario;
}

export function recordTake(bridge) {
  bridge.startRecording();
  bridge.stopTransport();
}
