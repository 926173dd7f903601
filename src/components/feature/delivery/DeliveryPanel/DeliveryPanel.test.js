import {act, screen} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import devLogin from '../../../../../dev/server/devLogin.json';
import {DAY_ID} from '../../../../../test/builders';
import {openDeliveryPanel} from '../../../../../test/deliveryScenario';
import {SERVER_URL} from '../../../../../test/fakes/cloudServer';
import {fillField, pressButton} from '../../../../../test/interactions';
import {generateReport} from '../../../../stores/slices/reports/thunks';

const queryShareLink = () => screen.queryByRole('button', {name: 'Share link'});

async function openUploadedReport() {
  const app = await openDeliveryPanel();
  await pressButton('Upload to cloud folder');
  return app;
}

async function startPausedUpload() {
  const app = await openDeliveryPanel();
  app.fakes.cloudServer.pauseRequests('/upload');
  await pressButton('Upload to cloud folder');
  return app;
}

describe('upload', () => {
  it('shows progress', async () => {
    await startPausedUpload();
    expect(
      screen.getByRole('progressbar', {name: 'Upload'}),
    ).toHaveAccessibilityValue({now: 50});
  });

  it('shows the path afterwards', async () => {
    const {fakes} = await openUploadedReport();
    const [storedPath] = fakes.cloudServer.files.keys();
    expect(screen.getByText(storedPath)).toBeVisible();
  });

  it('shows as failed after the app closed during it', async () => {
    const {restartApp} = await startPausedUpload();
    await restartApp();
    await pressButton('Generate PDF');
    expect(screen.getByText('The upload was interrupted')).toBeVisible();
  });

  it('is no longer shown for a regenerated report', async () => {
    const {store} = await openUploadedReport();
    await act(() => store.dispatch(generateReport(DAY_ID)));
    expect(screen.queryByText('Uploaded')).toBeNull();
  });

  it('marks the day in the list of days', async () => {
    await openUploadedReport();
    await pressButton('Back');
    await pressButton(/Day 1/);
    expect(screen.getByRole('radio', {name: /^Day 1/})).toHaveTextContent(
      /uploaded|delivered/i,
    );
  });

  it('starts after the first sign-in', async () => {
    await openDeliveryPanel({isSignedIn: false});
    await pressButton('Upload to cloud folder');
    await fillField('Server address', SERVER_URL);
    await fillField('Mail address', devLogin.email);
    await fillField('Password', devLogin.password);
    await pressButton('Sign in and upload');
    expect(queryShareLink()).toBeVisible();
  });

  it('continues after the sign-in that an expired login needs', async () => {
    const {fakes} = await openDeliveryPanel();
    fakes.cloudServer.expireLogins();
    await pressButton('Upload to cloud folder');
    expect(
      screen.getByText('Sign in again to finish the upload'),
    ).toBeVisible();

    await pressButton('Sign in');
    await fillField('Password', devLogin.password);
    await pressButton('Sign in and upload');
    expect(queryShareLink()).toBeVisible();
  });
});

describe('Share link', () => {
  it('opens the share sheet with the link', async () => {
    const {fakes} = await openUploadedReport();
    await pressButton('Share link');
    expect(fakes.shareLibrary.presentations).toMatchObject([
      {options: {url: `${SERVER_URL}/files/1`}},
    ]);
  });

  it('is not offered after the link has expired', async () => {
    const {restartApp} = await openUploadedReport();
    jest.setSystemTime(addDays(Date.now(), 30));
    await restartApp();
    await pressButton('Generate PDF');
    expect(screen.getByText(/^The link has expired/)).toBeVisible();
    expect(queryShareLink()).toBeNull();
  });

  it('shares nothing when the link expired while the screen was open', async () => {
    const {fakes} = await openUploadedReport();
    jest.setSystemTime(addDays(Date.now(), 30));
    await pressButton('Share link');
    expect(screen.getByText(/^The link has expired/)).toBeVisible();
    expect(fakes.shareLibrary.presentations).toEqual([]);
  });
});

describe('Send by mail', () => {
  it('opens the composer with a subject and a summary', async () => {
    const {fakes} = await openDeliveryPanel();
    await pressButton('Send by mail');
    expect(fakes.shareLibrary.presentations).toMatchObject([
      {
        target: 'mail',
        options: {
          subject: 'Sound report: Night Run, Day 1, 2027-01-09',
          message: expect.stringContaining('1 take · 0 circled'),
        },
      },
    ]);
  });

  it('does not claim that the mail was sent', async () => {
    await openDeliveryPanel();
    await pressButton('Send by mail');
    expect(screen.queryByText(/\b(sent|delivered)\b/i)).toBeNull();
  });

  it('remembers the recipient after a restart', async () => {
    const {fakes, restartApp} = await openDeliveryPanel();
    await pressButton('Mail recipient');
    await fillField('Recipient', ' post@example.com ');
    await pressButton('Save');
    await restartApp();
    await pressButton('Generate PDF');
    await pressButton(/^Send by mail/);
    expect(fakes.shareLibrary.presentations[0].options.email).toBe(
      'post@example.com',
    );
  });

  it('rejects an invalid recipient', async () => {
    await openDeliveryPanel();
    await pressButton('Mail recipient');
    await fillField('Recipient', 'post');
    await pressButton('Save');
    expect(screen.getByText(/^Type one mail address/)).toBeOnTheScreen();
  });

  it('shows an error when the attachment cannot be written', async () => {
    const {fakes} = await openDeliveryPanel();
    fakes.fileSystem.isDiskFull = true;
    await pressButton('Send by mail');
    expect(
      screen.getByText(/^The mail couldn’t be prepared/),
    ).toBeOnTheScreen();
  });
});
