import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import devLogin from '../dev/server/devLogin.json';
import {buildProject, buildState, buildTake} from '../test/builders';
import {API_STORAGE_DIRECTORY} from './support/apiServer';
import {
  fillSignInForm,
  signInAndUpload,
  UNAUTHORIZED_PATTERN,
} from './support/delivery';
import {openReportPreview} from './support/report';
import {expect, test} from './support/test';

const FILE_NAME = 'Ночь 夜 Run - Day 1 - 2027-01-09 - Sound Report.pdf';

async function readReportBytes(app) {
  const bytes = await app.page.evaluate(() => {
    const files = [...window.preview.fakes.fileSystem.files];
    return files.findLast(([filePath]) => filePath.includes('/reports/'))[1];
  });
  return Buffer.from(bytes);
}

/** Presses a button, and resolves the file that the preview's share stand-in downloads. */
async function downloadFile(app, buttonName) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

const expectUploaded = app => expect(app.getText(/^Uploaded$/)).toBeVisible();

test.beforeEach(async ({app}) => {
  await app.openApp({
    state: buildState({
      projects: [buildProject({name: 'Ночь 夜 Run'})],
      takes: [buildTake()],
      // Tests share the dev account, so each has its own directory.
      settings: {cloudFolder: randomUUID()},
    }),
  });
  await openReportPreview(app);
});

test('the link of an upload downloads the bytes of the report', async ({
  app,
}) => {
  await signInAndUpload(app);
  expect(await downloadFile(app, 'Share link')).toEqual({
    fileName: FILE_NAME,
    bytes: await readReportBytes(app),
  });
});

test('the server stores the report at the displayed path', async ({app}) => {
  await signInAndUpload(app);
  await expectUploaded(app);
  const displayedPath = await app.getText(/\/.*\.pdf$/).textContent();
  const storedBytes = await readFile(
    path.join(API_STORAGE_DIRECTORY, devLogin.email, displayedPath),
  );
  expect(storedBytes).toEqual(await readReportBytes(app));
});

test('Retry uploads once the connection returns', async ({app}) => {
  await signInAndUpload(app);
  await expectUploaded(app);
  await app.setFault('offline');
  await app.pressButton('Upload to cloud folder');
  await expect(app.getText('No connection')).toBeVisible();

  await app.setFault('offline', false);
  await app.pressButton('Retry');
  await expectUploaded(app);
});

test('a rejected access token is refreshed without a sign-in', async ({
  app,
  page,
}) => {
  app.expectedConsolePatterns.push(UNAUTHORIZED_PATTERN);
  await page.route(
    '**/upload',
    (route, request) =>
      route.continue({
        headers: {...request.headers(), authorization: 'Bearer expired'},
      }),
    {times: 1},
  );
  const refreshResponse = page.waitForResponse('**/auth/refresh');
  await signInAndUpload(app);
  expect((await refreshResponse).status()).toBe(200);
  await expectUploaded(app);
});

test('the upload continues after the sign-in that an expired login needs', async ({
  app,
}) => {
  app.expectedConsolePatterns.push(UNAUTHORIZED_PATTERN);
  await signInAndUpload(app);
  await expectUploaded(app);
  await app.setFault('loginExpired');
  await app.pressButton('Upload to cloud folder');

  await app.pressButton('Sign in');
  await app.fillField('Password', devLogin.password);
  await app.pressButton('Sign in and upload');
  await expectUploaded(app);
});

test('the server rejects an unknown account', async ({app}) => {
  app.expectedConsolePatterns.push(UNAUTHORIZED_PATTERN);
  await app.pressButton('Cloud account');
  await fillSignInForm(app, {email: `${randomUUID()}@example.com`});
  await app.pressButton('Sign in');
  await expect(app.getText('Wrong mail address or password.')).toBeVisible();
});

test('Send by mail attaches the bytes of the report', async ({app}) => {
  expect(await downloadFile(app, 'Send by mail')).toEqual({
    fileName: FILE_NAME,
    bytes: await readReportBytes(app),
  });
});
