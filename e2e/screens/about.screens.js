import {test} from '../support/test';

test('about', async ({app}) => {
  await app.openApp({seed: 'none'});
  await app.pressButton('Settings');
  await app.pressButton(/^About/);
  await app.captureScreen('about');
  await app.pressButton(/^Inter,/);
  await app.captureScreen('about-license');
});
