import {screen} from '@testing-library/react-native';
import {buildState} from '../builders';
import {pressButton, pressControl, pressTab} from '../interactions';
import {renderApp} from '../renderApp';

it('acceptance 9: setting LED brightness to 2 reaches the recorder and shows 2', async () => {
  const {fakes} = await renderApp({state: buildState()});
  await pressTab('Recorder');
  await pressButton('Scan');
  await pressButton(/^Bag bridge/);

  await pressButton('Recorder settings');
  await pressControl('radio', '2');

  expect(fakes.bridge.receivedCommands).toEqual([
    {type: 'ledBrightness', value: 2},
  ]);
  expect(screen.getByRole('radio', {name: '2'})).toBeChecked();
});
