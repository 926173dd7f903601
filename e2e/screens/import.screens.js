import {subDays} from 'date-fns/subDays';
import {
  buildSampleState,
  SAMPLE_PROJECT_ID,
} from '../../dev/seeds/sampleProduction';
import {toCalendarDate} from '../../src/domain/calendarDate';
import {getDurationSeconds} from '../../src/domain/timecode';
import {buildState} from '../../test/builders';
import {buildRecorderWav, buildTextFile} from '../../test/wavFiles';
import {pickRecorderFiles} from '../support/recorderImport';
import {expect, test} from '../support/test';

const TRACKS = {1: 'MixL', 2: 'Boom', 3: 'Lav 1', 4: 'Lav 2'};
const LONG_NAME =
  'Interior of the harbour master’s office, second unit pick-ups';

const buildWav = fields =>
  buildRecorderWav({
    date: toCalendarDate(Date.now()),
    lengthSeconds: 74,
    tracks: TRACKS,
    ...fields,
  });

function buildWavOfTake(
  {scene, slate, take, fileName, startTc, endTc},
  fields,
) {
  return buildWav({
    scene: scene + slate,
    take,
    name: `${fileName}.WAV`,
    startTc,
    lengthSeconds: getDurationSeconds(startTc, endTc, '25'),
    ...fields,
  });
}

const UNUSABLE_FILES = [
  buildWav({name: 'PLAYBACK_T001.WAV', frameRate: '23.976'}),
  buildWav({name: 'CHOIR_T004.WAV', tracks: {1: 'Mix', 18: 'Alto'}}),
  {name: 'NR12_T028.WAV', bytes: buildWav().bytes.subarray(0, 900)},
];

const YESTERDAY_FILES = [1, 2].map(take =>
  buildWav({
    scene: '8C',
    take,
    name: `NR11_T03${take}.WAV`,
    startTc: `17:4${take}:10:00`,
    date: toCalendarDate(subDays(Date.now(), 1)),
  }),
);

/** The sample production with two untimed takes, and a card with each kind of file. */
function buildScenario() {
  const state = buildSampleState();
  const takes = state.takes[`${SAMPLE_PROJECT_ID}-day-12`].slice(-5);
  const tracks = {...TRACKS, 3: 'Mara'};
  const files = [
    buildWavOfTake(takes[0]),
    buildWavOfTake(takes[1], {startTc: '13:35:52:00', tracks}),
    buildWavOfTake(takes[2], {tracks}),
    buildWavOfTake(takes[3], {note: 'Tail slate'}),
    buildWavOfTake(takes[4], {tracks: {...TRACKS, 6: 'Plant'}}),
    buildWav({
      scene: '12B',
      take: 2,
      name: 'NR12_T026.WAV',
      startTc: '14:36:02:11',
    }),
    buildWav({
      scene: '12B',
      take: 3,
      name: 'NR12_T027.WAV',
      startTc: '14:41:48:03',
      note: 'Best for Jonas',
      elements: {CIRCLED: 'TRUE'},
    }),
    ...YESTERDAY_FILES,
    ...UNUSABLE_FILES,
  ];
  takes
    .slice(-2)
    .forEach(take => Object.assign(take, {startTc: '', endTc: null}));
  return {state, files};
}

async function openImport(app, options) {
  await app.openSeedProject(options);
  await app.pressButton('Import from recorder');
}

test('import review and result', async ({app}) => {
  const {state, files} = buildScenario();
  await openImport(app, {state});
  await app.captureScreen('import-start');
  await pickRecorderFiles(app, files);
  await expect(app.getControl('button', 'See why')).toBeVisible();
  await app.captureScreen('import-review');
  await app.pressButton('Choose what to keep in take 12 / A / 2');
  await app.captureScreen('import-review-conflict');
  await app.pressButton('Done');
  await app
    .getText(/^Different from your log/)
    .evaluate(heading => heading.scrollIntoView());
  await app.captureScreen('import-review-differences');
  await app.pressButton('See why');
  await expect(app.getText('PLAYBACK_T001.WAV')).toBeInViewport();
  await app.captureScreen('import-review-skipped');
  await app.pressButton(/^Import 5 takes/);
  await app.captureScreen('import-done');
  await app.pressButton('Show takes');
  await app.captureScreen('import-undo');
});

test('import of long names', async ({app}) => {
  await openImport(app);
  await pickRecorderFiles(app, [
    buildWav({
      scene: LONG_NAME,
      name: `${LONG_NAME}.WAV`,
      note: `${LONG_NAME}. `.repeat(9),
      tracks: {1: LONG_NAME, 16: LONG_NAME},
      elements: {CIRCLED: 'TRUE', WILD_TRACK: 'TRUE', FALSE_START: 'TRUE'},
    }),
    buildTextFile(`${LONG_NAME}.csv`, ['Name,Price']),
  ]);
  await expect(app.getControl('button', 'See why')).toBeVisible();
  await app.captureScreen('import-review-long');
});

test('import without a take for the day', async ({app}) => {
  await openImport(app);
  await pickRecorderFiles(app, UNUSABLE_FILES);
  await expect(app.getText('no take that fits this project')).toBeVisible();
  await app.captureScreen('import-nothing-usable');
  await pickRecorderFiles(app, YESTERDAY_FILES, 'Choose other files');
  await expect(app.getText('Nothing to change')).toBeVisible();
  await app.captureScreen('import-other-day');
});

test('import from a slow card into an empty day', async ({app}) => {
  await app.openApp({state: buildState(), faults: ['slowCard']});
  await expect(app.getText('No takes yet')).toBeVisible();
  await app.captureScreen('import-entry');
  await app.pressButton('Import from recorder');
  await pickRecorderFiles(
    app,
    Array.from({length: 64}, (_, index) =>
      buildWav({take: index + 1, lengthSeconds: 1}),
    ),
  );
  await expect(app.getText(/^\d\d of 64$/)).toBeVisible();
  await app.captureScreen('import-reading');
});
