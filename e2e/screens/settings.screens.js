import {buildState} from '../../test/builders';
import {test} from '../support/test';

const PAGES = {
  Tracks: 'tracks',
  Cast: 'cast',
  Abbreviations: 'abbreviations',
  'Name and format': 'project-fields',
  'Report details': 'report-details',
  Settings: 'app',
};

async function capturePages(app, suffix) {
  await app.pressButton('Project settings');
  await app.captureScreen(`settings-overview-${suffix}`);
  for (const [title, name] of Object.entries(PAGES)) {
    await app.pressButton(new RegExp(`^${title},`));
    await app.captureScreen(`settings-${name}-${suffix}`);
    await app.pressButton('Back');
  }
}

for (const seed of ['sample', 'long']) {
  test(`settings, ${seed}`, async ({app}) => {
    await app.openSeedProject({seed});
    await capturePages(app, seed);
  });
}

test('settings, empty', async ({app}) => {
  await app.openApp({state: buildState({trackTemplate: []})});
  await capturePages(app, 'empty');
});

test('abbreviation errors', async ({app}) => {
  await app.openSeedProject();
  await app.pressButton('Project settings');
  await app.pressButton(/^Abbreviations,/);
  await app.pressButton('Add abbreviation');
  await app.fillField('Shortcut', 'pb');
  await app.pressButton('Save');
  await app.captureScreen('settings-abbreviation-errors');
});

test('frame rate change', async ({app}) => {
  await app.openSeedProject();
  await app.pressButton('Project settings');
  await app.pressButton(/^Name and format,/);
  await app.pressControl('radio', '24 fps');
  await app.captureScreen('settings-frame-rate-change');
});
