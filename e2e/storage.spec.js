import {expect, test} from './support/test';

test('keeps a note typed on a full disk once Retry succeeds', async ({
  app,
  page,
}) => {
  await app.openSeedProject();
  await app.setFault('diskFull');
  await app.pressButton(/^Take .*Door slam/);
  await app.fillField('Note', 'Generator hum');
  await expect(app.getText(/^Changes not saved/)).toBeVisible();

  await app.setFault('diskFull', false);
  await app.pressButton('Retry');
  await expect(app.getText(/^Changes not saved/)).toBeHidden();
  await page.reload();

  await expect(app.getText('Generator hum')).toBeVisible();
});
