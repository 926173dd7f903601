import {screen} from '@testing-library/react-native';
import {buildState} from '../../../test/builders';
import {pressButton, pressTab} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';

const getPreview = () => screen.getByRole('img', {name: /^Menu bar:/});

async function openMenuBarScreen({fromTab = 'Report'} = {}) {
  const menuTabs = ['Report', 'Documents', 'Recorder'];
  await renderApp({state: buildState({settings: {menuTabs}})});
  await pressTab(fromTab);
  await pressButton('Project settings');
  await pressButton(/^Menu bar,/);
}

it.each([
  ['Move Documents up', 'Documents, Report, Recorder'],
  ['Move Documents down', 'Report, Recorder, Documents'],
  ['Hide Documents', 'Report, Recorder'],
  ['Show Video', 'Report, Documents, Recorder, Video'],
  ['Reset the menu bar', 'Report, Documents, Recorder, Timecode, Video'],
])('after %s the picture shows %s', async (name, expectedTabs) => {
  await openMenuBarScreen();
  await pressButton(name);
  expect(getPreview()).toHaveAccessibleName(`Menu bar: ${expectedTabs}`);
});

it.each(['Hide Report', 'Move Report up', 'Move Recorder down'])(
  'disables %s',
  async name => {
    await openMenuBarScreen();
    expect(screen.getByRole('button', {name})).toBeDisabled();
  },
);

it('returns to Report when the open tab is hidden', async () => {
  await openMenuBarScreen({fromTab: 'Documents'});
  await pressButton('Hide Documents');
  await pressButton('Back');
  await pressButton('Back');
  expect(screen.queryByRole('tab', {name: 'Documents'})).toBeNull();
  expect(screen.getByRole('tab', {name: 'Report'})).toBeSelected();
});

it('opens from Settings without a project', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/^Menu bar,/);
  expect(getPreview()).toBeOnTheScreen();
});
