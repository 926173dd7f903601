import {screen} from '@testing-library/react-native';
import {colors} from '../../src/constants/theme';
import {advanceTime} from '../interactions';
import {getDeviceCard, openConnectedTimecodeTab} from '../timecodeScenario';

it('acceptance 10: one of three devices turns grey after 10 s of silence', async () => {
  const {fakes} = await openConnectedTimecodeTab();
  expect(screen.getByText('3 devices')).toBeOnTheScreen();

  fakes.masterUnit.setDeviceSilent('TC-0418', true);
  await advanceTime(9900);
  expect(screen.getByText('B camera')).toHaveStyle({color: colors.text});
  await advanceTime(100);

  expect(screen.getByText('B camera')).toHaveStyle({
    color: colors.textPlaceholder,
  });
  expect(getDeviceCard('B camera')).toHaveTextContent(/No signal/);
  expect(screen.getByText('A camera')).toHaveStyle({color: colors.text});
  expect(getDeviceCard('Slate')).not.toHaveTextContent(/No signal/);
});
