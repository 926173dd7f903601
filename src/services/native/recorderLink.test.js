import {BleManager} from 'react-native-ble-plx';
import {createFakeBleManager} from '../../../test/fakes/bleManager';
import {createNativeRecorderLink} from './recorderLink';

jest.mock('react-native-ble-plx', () => ({BleManager: jest.fn()}));

beforeEach(() => {
  jest.useFakeTimers();
  BleManager.mockReset().mockImplementation(() =>
    createFakeBleManager({bridges: []}),
  );
});

it('creates no manager at launch, because iOS would show its permission prompt', () => {
  createNativeRecorderLink();

  expect(BleManager).not.toHaveBeenCalled();
});

it('creates one manager for all scans', () => {
  const link = createNativeRecorderLink();
  link.scan();
  link.scan();

  expect(BleManager).toHaveBeenCalledTimes(1);
});
