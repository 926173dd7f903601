import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {createWakeLock} from './wakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('activates keep-awake on acquireLock', () => {
  createWakeLock().acquireLock();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it('deactivates keep-awake on releaseLock', () => {
  createWakeLock().releaseLock();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
