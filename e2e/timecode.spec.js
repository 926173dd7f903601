import {expect, test} from './support/test';

test('a typed timecode reaches every device and the next take', async ({
  app,
}) => {
  await app.openSeedProject();
  await app.pressTab('Timecode');
  await app.pressButton('Connect');
  await app.pressButton(/^Cart master/);
  await expect(app.getText('6 devices')).toBeVisible();

  await app.pressButton('Edit timecode');
  await app.fillField('New timecode', '21000000');
  await app.pressButton('Set timecode');
  await app.pressButton('Jam all');
  await expect(app.getText(/^6 locked/)).toBeVisible();
  await expect(app.getControl('button', /^Crash cam/)).toContainText('21:0');

  await app.pressTab('Report');
  await app.pressButton(/^New take/);
  await expect(app.getText(/^21:0\d:\d\d:\d\d$/)).toBeVisible();
});
