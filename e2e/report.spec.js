import {openReportPreview, readStoredReport} from './support/report';
import {expect, test} from './support/test';

// Take 3 is logged last, so the report has to sort it.
const LOGGED_TAKES = [
  {take: 1, startTc: '12:39:59:00'},
  {take: 2, startTc: '12:40:04:00'},
  {take: 4, startTc: '12:40:15:00'},
  {take: 3, startTc: '12:40:14:00'},
];

async function createProject(app) {
  await app.pressButton('New project');
  await app.fillField('Project name', 'Night Run');
  await app.fillField('Production', 'Harbour Light Films');
  await app.pressControl('radio', '23.976 fps');
  await app.pressButton('Create project');
  await app.pressButton('Add Day 1');
  await app.pressButton('Add day');
}

async function setUpTracks(app) {
  await app.pressButton('Project settings');
  await app.pressButton(/^Track/);
  await app.fillField('Track 1 name', 'MKH516 A');
  await app.fillField('Track 2 name', 'Boom');
  await app.pressButton(/^Track 1 cast/);
  await app.pressButton('Add cast member');
  await app.fillField('Character', 'Mara');
  await app.fillField('Name', 'Ines Okafor');
  await app.pressButton('Put on track 1');
  await app.pressButton('Back');
  await app.pressButton('Back');
}

async function logTakes(app) {
  for (const [index, {take, startTc}] of LOGGED_TAKES.entries()) {
    await app.pressButton(/^New take/);
    // Only the first take of a day opens the editor by itself.
    if (index > 0) {
      const offeredTake = LOGGED_TAKES[index - 1].take + 1;
      await app.pressButton(new RegExp(`^Take A101 / ${offeredTake}`));
    }
    await app.fillField('Scene', 'A101');
    await app.fillField('Slate', '');
    await app.fillField('Take', String(take));
    await app.fillField('Start TC', startTc);
    await app.closeTakeEditor();
  }
}

test('a new user logs a day and generates its sound report', async ({
  app,
  page,
}) => {
  await app.openApp({seed: 'none'});
  await createProject(app);
  await setUpTracks(app);
  await logTakes(app);
  await app.pressControl('checkbox', 'Circle take A101 / 3');
  await page.reload();

  await openReportPreview(app);

  const {text, items} = await readStoredReport(app);
  expect(text).toMatch(
    /Night Run Harbour Light Films Day 1 .* 23\.976 fps .* 48 kHz/,
  );
  expect(
    text.match(/A101 \d \S+ MKH516 A · Mara Ines Okafor Boom/g),
  ).toHaveLength(4);
  expect(
    items.filter(item => /^(\d\d:){3}\d\d$/.test(item.text)),
  ).toMatchObject([
    {text: '12:39:59:00', isBold: false},
    {text: '12:40:04:00', isBold: false},
    {text: '12:40:14:00', isBold: true},
    {text: '12:40:15:00', isBold: false},
  ]);
});
