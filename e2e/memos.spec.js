import {buildState, buildTake} from '../test/builders';
import {recordForSeconds} from './support/memos';
import {expect, test} from './support/test';

test.beforeEach(async ({app}) => {
  await app.openApp({state: buildState({takes: [buildTake()]})});
  await app.pressButton('Take 12 / A / 1');
});

test('records a memo and plays it to its end', async ({app}) => {
  await recordForSeconds(app, 5);
  await app.pressButton('Stop and save');

  await app.pressButton('Play memo 1');
  await expect(app.getText(/^0:0[1-9] \/ /)).toBeVisible();
  await expect(app.getControl('button', 'Play memo 1')).toBeVisible();
});

test('saves an MPEG-4 file when the editor closes during a recording', async ({
  app,
  page,
}) => {
  await recordForSeconds(app, 1);
  await app.pressButton('Back');
  await expect(app.getControl('button', /^Take 12.*memo/)).toBeVisible();

  const firstBoxTypes = await page.evaluate(() =>
    [...window.preview.fakes.fileSystem.files.values()].map(bytes =>
      String.fromCharCode(...bytes.subarray(4, 8)),
    ),
  );
  expect(firstBoxTypes).toEqual(['ftyp']);
});

test('saves a recording that a phone call interrupts', async ({app}) => {
  await recordForSeconds(app, 1);
  await app.setFault('phoneCall');
  await expect(app.getControl('button', 'Play memo 1')).toBeEnabled();
});

test('follows the microphone permission on return to the app', async ({
  app,
}) => {
  await app.setFault('microphoneDenied');
  await expect(app.getControl('button', 'Record memo')).toBeDisabled();
  await app.setFault('microphoneDenied', false);
  await expect(app.getControl('button', 'Record memo')).toBeEnabled();
});
