import {createFakeRecorder} from '../../test/fakes/recorder';
import {createSimulatedBridge} from '../../test/fakes/simulatedBridge';

/** Two simulated bridges, and their faults. Returns `{services, fakes}`. */
export function createPreviewRecorder({faults}) {
  const recorder = createFakeRecorder({
    bridges: [
      createSimulatedBridge({armedTracks: [1, 2, 3, 4]}),
      createSimulatedBridge({
        id: 'C4:7F:51:00:00:02',
        name: 'Cart bridge',
        rssi: -74,
        trackCount: 16,
        armedTracks: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
      }),
    ],
  });
  const {bleManager} = recorder.fakes;

  faults.registerFault('bluetoothOff', 'Bluetooth off', isOn =>
    bleManager.setState(isOn ? 'PoweredOff' : 'PoweredOn'),
  );
  faults.registerFault('bluetoothUnsupported', 'Bluetooth unsupported', isOn =>
    bleManager.setState(isOn ? 'Unsupported' : 'PoweredOn'),
  );
  faults.registerFault('bridgeOutOfRange', 'Bridge out of range', isOn =>
    bleManager.setInRange(!isOn),
  );
  faults.registerFault('bridgeBusy', 'Bridge refuses connections', isOn => {
    bleManager.isRefusingConnections = isOn;
  });
  return recorder;
}
