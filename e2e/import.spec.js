import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {buildDay, buildProject, buildState, buildTake} from '../test/builders';
import {buildShootState} from '../test/reportStates';
import {buildRecorderWav} from '../test/wavFiles';
import {pickRecorderFiles} from './support/recorderImport';
import {openReportPreview, readStoredReport} from './support/report';
import {expect, test} from './support/test';

const {SAMPLES_DIRECTORY} = process.env;

async function importAndReadReport(app, files) {
  await app.pressButton('Import from recorder');
  await pickRecorderFiles(app, files);
  await app.pressButton(/^Import \d/);
  await app.pressButton('Show takes');
  await openReportPreview(app);
  return (await readStoredReport(app)).text;
}

test('prints imported files with the mixer’s notes', async ({app}) => {
  await app.openApp({
    state: buildState({takes: [buildTake({take: 2, note: 'Door slam'})]}),
  });
  const text = await importAndReadReport(app, [
    buildRecorderWav({take: 2, startTc: '10:05:00:07'}),
    buildRecorderWav({name: '12AT1_1.WAV', tracks: {1: 'Boom'}}),
    buildRecorderWav({name: '12AT1_3.WAV', tracks: {3: 'Plant'}}),
  ]);
  expect(text).toContain(
    '12AT1_1.WAV 12 A 1 10:00:00:00 0:02 Boom Plant ' +
      '12AT2.WAV 12 A 2 10:05:00:07 0:02 Boom Lav 1 Door slam',
  );
});

test('prints the takes of a real recorder’s files and report', async ({
  app,
}) => {
  test.skip(!SAMPLES_DIRECTORY, 'SAMPLES_DIRECTORY is not set');
  await app.openApp({
    state: buildState({
      projects: [buildProject({frameRate: '23.976'})],
      days: [buildDay({date: '2018-12-31'})],
    }),
  });
  const files = readdirSync(SAMPLES_DIRECTORY, {recursive: true})
    .filter(filePath => /\.(wav|csv)$/i.test(filePath))
    .map(filePath => path.join(SAMPLES_DIRECTORY, filePath));
  const text = await importAndReadReport(app, files);
  expect(text.match(/\S+\.WAV \S+ \d [\d:]+/gi)).toEqual([
    'A101_1.WAV A101 1 12:39:59:00',
    'A101_2.WAV A101 2 12:40:04:00',
    'A101_3.WAV A101 3 12:40:14:00',
    'A101_4.WAV A101 4 12:40:15:00',
  ]);
});

test('finds nothing to change in its own CSV', async ({app, page}) => {
  await app.openApp({state: buildShootState({takeCount: 8})});
  await openReportPreview(app);
  await app.pressButton('Share');
  const download = page.waitForEvent('download');
  await app.pressButton(/^CSV of this day/);
  const bytes = readFileSync(await (await download).path());

  await app.pressButton('Back');
  await app.pressButton('Import from recorder');
  await pickRecorderFiles(app, [{name: 'report.csv', bytes}]);
  await expect(app.getText('Already in your log · 8')).toBeVisible();
});
