import {buildState} from '../../test/builders';
import {test} from '../support/test';

test('menu bar', async ({app}) => {
  await app.openApp({state: buildState()});
  await app.pressButton('Project settings');
  await app.pressButton(/^Menu bar,/);
  await app.captureScreen('menu-bar-default');
  await app.pressButton('Move Recorder up');
  await app.pressButton('Hide Video');
  await app.captureScreen('menu-bar-customised');
});
