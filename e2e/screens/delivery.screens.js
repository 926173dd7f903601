import {
  fillSignInForm,
  signInAndUpload,
  UNAUTHORIZED_PATTERN,
} from '../support/delivery';
import {openReportPreview} from '../support/report';
import {expect, test} from '../support/test';

const SLOW_UPLOAD_BYTES_PER_SECOND = 20_000;

async function captureState(app, name, expectedText) {
  await expect(app.getText(expectedText)).toBeVisible();
  await app.captureScreen(name);
}

/** Resolves a function that removes the limit. */
async function limitUploadRate(page) {
  const session = await page.context().newCDPSession(page);
  const setUploadRate = uploadThroughput =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await session.send('Network.enable');
  await setUploadRate(SLOW_UPLOAD_BYTES_PER_SECOND);
  return () => setUploadRate(-1);
}

async function openPreview(app, seed = 'sample') {
  app.expectedConsolePatterns.push(UNAUTHORIZED_PATTERN, /ERR_FAILED/);
  await app.openSeedProject({seed});
  await openReportPreview(app);
}

test('upload states', async ({app, page}) => {
  await openPreview(app);
  const removeRateLimit = await limitUploadRate(page);
  await signInAndUpload(app);
  await captureState(app, 'delivery-uploading', /^\d{2,}%$/);
  await removeRateLimit();
  await captureState(app, 'delivery-uploaded', 'Share link');

  await app.setFault('offline');
  await app.pressButton('Upload to cloud folder');
  await captureState(app, 'delivery-upload-failed', 'No connection');

  await app.setFault('offline', false);
  await app.setFault('loginExpired');
  await app.pressButton('Retry');
  await captureState(app, 'delivery-sign-in-needed', /^Sign in again/);
  await app.pressButton('Sign in');
  await captureState(app, 'cloud-expired', 'Sign-in expired');
});

test('mail recipient', async ({app}) => {
  await openPreview(app);
  await app.pressButton('Mail recipient');
  await app.fillField('Recipient', 'post@harbourlight.example');
  await app.captureScreen('delivery-recipient-sheet');
  await app.pressButton('Save');
  await captureState(app, 'delivery-recipient', 'post@harbourlight.example');
});

test('cloud account states', async ({app, page}) => {
  await openPreview(app);
  await app.pressButton('Cloud account');
  await app.captureScreen('cloud-signed-out');

  // Held by the test: real wrong passwords would lock the dev account.
  const heldRoutes = [];
  await page.route('**/auth/login', route => heldRoutes.push(route));
  await fillSignInForm(app);
  await app.pressButton('Sign in');
  await captureState(app, 'cloud-signing-in', 'Signing in…');
  await heldRoutes[0].abort();
  await captureState(app, 'cloud-unreachable', /^Server not reachable/);

  await app.pressButton('Sign in');
  await expect.poll(() => heldRoutes.length).toBe(2);
  await heldRoutes[1].fulfill({
    status: 401,
    json: {code: 'invalid_credentials'},
  });
  await captureState(app, 'cloud-wrong-password', /^Wrong mail address/);

  await page.unrouteAll();
  await app.pressButton('Sign in');
  await captureState(app, 'cloud-connected', /^Connected$/);
  await app.fillField('Target folder', 'Sound: reports');
  await captureState(app, 'cloud-invalid-folder', /^Folder names/);
  await app.pressButton('Disconnect');
  await app.captureScreen('cloud-disconnect');
});

test('long names', async ({app}) => {
  await openPreview(app, 'long');
  await app.pressButton('Mail recipient');
  await app.fillField(
    'Recipient',
    `${'post-production.'.repeat(5)}sound@example.com`,
  );
  await app.pressButton('Save');
  await signInAndUpload(app);
  await captureState(app, 'delivery-uploaded-long', 'Share link');
  await app.pressButton('Cloud account');
  await captureState(app, 'cloud-connected-long', /^Connected$/);
});
