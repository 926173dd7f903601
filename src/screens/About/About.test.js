import {screen} from '@testing-library/react-native';
import {dependencies, version} from '../../../package.json';
import {pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import getLicenses from './licenses.generated';

async function openAbout() {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/^About/);
}

it('shows the version', async () => {
  await openAbout();
  expect(screen.getByText(`Version ${version}`)).toBeVisible();
});

it('opens the licence of a font', async () => {
  await openAbout();
  await pressButton('Inter, OFL-1.1');
  expect(screen.getByText(/The Inter Project Authors/)).toBeVisible();
});

it('lists every dependency of the app', () => {
  const names = getLicenses().libraries.map(library => library.name);
  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
