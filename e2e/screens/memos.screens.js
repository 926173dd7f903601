import {recordForSeconds} from '../support/memos';
import {expect, test} from '../support/test';

async function captureMemos(app, name) {
  await app
    .getControl('radiogroup', 'Memo type')
    .evaluate(element => element.scrollIntoView());
  await app.captureScreen(name);
}

test('memos', async ({app}) => {
  await app.openSeedProject();
  await app.pressButton(/^Take .*Door slam/);
  await captureMemos(app, 'memos-none');
  await recordForSeconds(app, 1);
  await app.pressControl('radio', 'Reference check');
  await app.pressButton('Stop and save');
  await recordForSeconds(app, 6);
  await app.pressControl('radio', 'Comment');
  await captureMemos(app, 'memos-recording');
  await app.pressButton('Stop and save');
  await captureMemos(app, 'memos-saved');
  await app.pressButton('Play memo 2');
  await expect(app.getText(/^0:0[3-9] \//)).toBeVisible();
  await captureMemos(app, 'memos-playing');
  await app.pressButton('Options for memo 2');
  await app.captureScreen('memos-menu');
});

test('memos, microphone denied', async ({app}) => {
  await app.openSeedProject({faults: ['microphoneDenied']});
  await app.pressButton(/^Take .*Door slam/);
  await captureMemos(app, 'memos-denied');
});
