import {fireEvent, screen} from '@testing-library/react-native';
import devLogin from '../../../dev/server/devLogin.json';
import {buildState} from '../../../test/builders';
import {advanceTime, fillField, pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';

async function openCloudAccount(settings) {
  const app = await renderApp({state: buildState({projects: [], settings})});
  await pressButton('Settings');
  await pressButton(/^Cloud account/);
  return {...app, server: app.fakes.cloudServer};
}

async function signIn({
  serverAddress = 'reports.example.com',
  password = devLogin.password,
} = {}) {
  await fillField('Server address', serverAddress);
  await fillField('Mail address', devLogin.email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

it('shows the account after a sign-in', async () => {
  await openCloudAccount();
  await signIn();
  expect(screen.getByText('Connected')).toBeVisible();
  expect(screen.getByText('https://reports.example.com')).toBeVisible();
});

it('stays connected after a restart', async () => {
  const {restartApp} = await openCloudAccount();
  await signIn();
  await restartApp();
  await pressButton('Settings');
  expect(
    screen.getByRole('button', {name: `Cloud account, ${devLogin.email}`}),
  ).toBeVisible();
});

it('disables the button during a sign-in', async () => {
  const {server} = await openCloudAccount();
  server.pauseRequests('/auth/login');
  await signIn();
  expect(screen.getByRole('button', {name: 'Signing in…'})).toBeDisabled();
});

it('shows an error beside each empty field', async () => {
  await openCloudAccount();
  await pressButton('Sign in');
  expect(screen.getAllByRole('alert')).toHaveLength(3);
});

it('sends no password to a public HTTP address', async () => {
  const {server} = await openCloudAccount();
  await signIn({serverAddress: 'http://reports.example.com'});
  expect(screen.getByText(/^Use an https/)).toBeVisible();
  expect(server.requests).toEqual([]);
});

it('masks the password until Show password is pressed', async () => {
  await openCloudAccount();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await pressButton('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it('reports a wrong password', async () => {
  await openCloudAccount();
  await signIn({password: 'wrong'});
  expect(screen.getByText('Wrong mail address or password.')).toBeVisible();
});

it('reports too many attempts', async () => {
  const {server} = await openCloudAccount();
  server.setNextResponses('/auth/login', {
    status: 429,
    data: {code: 'too_many_attempts'},
  });
  await signIn();
  expect(screen.getByText(/^Too many wrong passwords/)).toBeVisible();
});

it('reports an unreachable server', async () => {
  const {server} = await openCloudAccount();
  server.isReachable = false;
  await signIn();
  expect(screen.getByText(/^Server not reachable/)).toBeVisible();
});

it('keeps the typed login for another attempt', async () => {
  const {server} = await openCloudAccount();
  server.isReachable = false;
  await signIn();
  server.isReachable = true;
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(0);
  expect(screen.getByText('Connected')).toBeVisible();
});

it('shows an empty login after a confirmed disconnect', async () => {
  await openCloudAccount();
  await signIn();
  await pressButton('Disconnect');
  await pressButton('Disconnect');
  await advanceTime(1000);
  expect(screen.getByLabelText('Mail address')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

it('shows the account as expired after a restore without the keychain', async () => {
  await openCloudAccount({cloudConnected: true, cloudEmail: devLogin.email});
  expect(screen.getByText('Sign-in expired')).toBeVisible();
});

it('shows the path that the target folder gives', async () => {
  await openCloudAccount();
  await fillField('Target folder', 'Post/Sound');
  expect(
    screen.getByLabelText(/^Example: Post\/Sound\/.+\/.+\.pdf$/),
  ).toBeVisible();
});

it('does not save an invalid target folder', async () => {
  const {store} = await openCloudAccount();
  await fillField('Target folder', '../Other');
  expect(screen.getByText('A folder name needs more than dots.')).toBeVisible();
  expect(store.getState().settings.cloudFolder).toBe('Sound Reports');
});
