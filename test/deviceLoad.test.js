import TakeDetails from '../src/components/feature/takes/TakeRow/TakeDetails';
import {buildState} from './builders';
import {createDeviceLoad} from './fakes/deviceLoad';
import {MASTER_ADDRESS} from './fakes/timecodeNetwork';
import {advanceTime, pressTab} from './interactions';
import {
  buildEarlierTake,
  connectBridge,
  operateDevice,
} from './recorderScenario';
import {renderApp} from './renderApp';
import {createTestServices} from './testServices';

// Each render of a take row renders its TakeDetails.
jest.mock('../src/components/feature/takes/TakeRow/TakeDetails', () =>
  jest.fn(() => null),
);

describe.each(['Report', 'Recorder', 'Timecode'])(
  '16 meters at 20 Hz and 50 timecode devices, in the %s tab',
  tabName => {
    let services;
    let fakes;

    beforeEach(async () => {
      const environment = createTestServices();
      const load = createDeviceLoad();
      services = Object.assign(environment.services, load.services);
      fakes = Object.assign(environment.fakes, load.fakes);
      await renderApp({
        environment,
        state: buildState({
          takes: [buildEarlierTake()],
          settings: {masterAddress: MASTER_ADDRESS},
        }),
      });
      await connectBridge(environment);
      await operateDevice(fakes.bridge.startRecording);
      await pressTab(tabName);
      await advanceTime(1000);
      TakeDetails.mockClear();
      jest.spyOn(services.keyValueStorage, 'setMany');
    });

    it('renders no take row and writes nothing to storage', async () => {
      const meterListener = jest.fn();
      services.recorderLink.onMeters(meterListener);

      await advanceTime(3000);

      expect(meterListener).toHaveBeenCalledTimes(60);
      expect(services.masterLink.list()).toHaveLength(50);
      expect(TakeDetails).not.toHaveBeenCalled();
      expect(services.keyValueStorage.setMany).not.toHaveBeenCalled();
    });

    it('renders only the row of the recorded take at stop', async () => {
      await operateDevice(fakes.bridge.stopTransport);

      expect(TakeDetails).toHaveBeenCalledTimes(1);
    });
  },
);
