import {buildDay, buildState, buildTakes} from '../../test/builders';
import {connectBridge, openRecorderTab} from '../support/recorder';
import {openReportPreview} from '../support/report';
import {test} from '../support/test';

for (const seed of ['sample', 'long']) {
  test(`report tab, ${seed}`, async ({app}) => {
    await app.openSeedProject({seed});
    await app.captureScreen(`report-takes-${seed}`);
    await app.pressButton('Next scene');
    await app.captureScreen(`report-next-scene-${seed}`);
    await app.pressButton('Close');
    await app.pressButton('Search takes');
    await app.fillField('Search', 'plane');
    await app.pressControl('checkbox', 'All days');
    await app.captureScreen(`report-search-${seed}`);
    await app.fillField('Search', 'helicopter');
    await app.captureScreen(`report-search-empty-${seed}`);
  });

  test(`take editor, ${seed}`, async ({app}) => {
    await app.openSeedProject({seed});
    await app.pressButton(/^Take .*Door slam/);
    await app.captureScreen(`editor-filled-${seed}`);
    await app.pressButton(/^Track 4 cast/);
    await app.captureScreen(`editor-cast-${seed}`);
    await app.pressButton('Nobody');
    await app.getField('Track 2 name').click();
    await app.captureScreen(`editor-track-name-${seed}`);
    await app.pressButton('Track options');
    await app.captureScreen(`editor-track-menu-${seed}`);
    await app.pressButton('Remove tracks');
    await app.fillField('Start TC', '10000025');
    await app.captureScreen(`editor-invalid-timecode-${seed}`);
    await app.pressButton('Delete take');
    await app.captureScreen(`editor-delete-${seed}`);
    await app.pressButton('Delete');
    await app.captureScreen(`report-undo-${seed}`);
  });
}

test('duplicate take and track change', async ({app}) => {
  await app.openSeedProject();
  await app.pressButton(/^Take 12 \/ B \/ 1/);
  await app.fillField('Take', '4');
  await app.fillField('Slate', 'A');
  await app.captureScreen('editor-duplicate');
  await app.pressButton(/^Track 4 cast/);
  await app.pressControl('radio', /^Mechanic/);
  await app.closeTakeEditor();
  await app.captureScreen('report-duplicate');
  await app.pressButton(/^New take/);
  await app.captureScreen('report-track-change');
});

test('outdated report', async ({app}) => {
  await app.openSeedProject();
  await openReportPreview(app);
  await app.pressButton('Back');
  await app.pressControl('checkbox', 'Circle take 12 / B / 1');
  await app.captureScreen('report-outdated');
  await app.pressButton(/^Shooting day:/);
  await app.pressButton('Edit days');
  await app.captureScreen('days-report-state');
});

test('past day', async ({app}) => {
  await app.openApp({
    state: buildState({
      days: [buildDay({date: '2026-11-18'})],
      takes: buildTakes(3),
    }),
  });
  await app.captureScreen('report-past-day');
});

test('automatic take while the editor is open', async ({app, page}) => {
  await openRecorderTab(app);
  await connectBridge(app);
  await app.pressTab('Report');
  await app.pressButton(/^Take .*Door slam/);
  await page.evaluate(() => window.preview.fakes.bridge.startRecording());
  await app.getControl('button', 'Open').waitFor();
  await app.captureScreen('editor-newer-take');
});
