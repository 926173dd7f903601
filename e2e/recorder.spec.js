import {connectBridge, openRecorderTab} from './support/recorder';
import {expect, test} from './support/test';

test('an automatic take keeps its new slate through a link loss and a reload', async ({
  app,
  page,
}) => {
  await openRecorderTab(app);
  await connectBridge(app);
  await app.pressButton('Record');
  await app.pressTab('Report');
  await app.pressButton('Next slate, for this take');

  await app.setFault('bridgeOutOfRange');
  await expect(app.getText(/^Recorder disconnected/)).toBeVisible();
  await app.setFault('bridgeOutOfRange', false);
  await app.pressButton(/Open the Recorder tab$/);
  await app.pressButton('Stop');
  await page.reload();

  const recordedTakes = page.getByRole('button', {name: /NR12_T026\.WAV/});
  await expect(recordedTakes).toHaveCount(1);
  await expect(recordedTakes).toHaveAccessibleName(/^Take 12 \/ C \/ 1,/);
});
