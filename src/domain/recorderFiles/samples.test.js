import {readFileSync} from 'node:fs';
import path from 'node:path';
import {openFile} from '../../../test/wavFiles';
import {mergeRecordings} from '../takeImport/grouping';
import {readRecorderFiles} from './readRecorderFiles';

// Checks against files that real recorders wrote. docs/import-export.md lists their sources.
const {SAMPLES_DIRECTORY} = process.env;
const describeWithSamples = SAMPLES_DIRECTORY ? describe : describe.skip;

const listTracks = names =>
  Object.entries(names).map(([index, name]) => ({index: Number(index), name}));

const build702Take = (take, startTc) => ({
  frameRate: '23.976',
  scene: 'A101',
  take,
  startTc,
  note: '',
  tracks: listTracks({1: 'MKH516 A', 2: 'Boom'}),
});

const SOUND_DEVICES_TAKES = [
  build702Take(1, '12:39:59:00'),
  build702Take(2, '12:40:04:00'),
  build702Take(3, '12:40:14:00'),
  build702Take(4, '12:40:15:00'),
];
const METACORDER_TAKE = {
  frameRate: '25',
  scene: '2C',
  take: 1,
  startTc: '13:37:30:07',
  note: 'Tail Slate Cloth noise',
  tracks: listTracks({
    1: 'Boom',
    2: 'Lav Georgie',
    3: 'Lav Beverly',
    4: 'Car Plant Fr',
    5: 'Car Plant Rr',
  }),
};
const ZOOM_TAKE = {
  frameRate: '25',
  scene: 'Scene_1_2AG',
  take: 1,
  startTc: '22:40:10:00',
  note: 'Test 01 wavinfo',
  tracks: listTracks({3: 'BOOM'}),
};
const MIXPRE_TAKE = {
  frameRate: '30',
  scene: 'Testsample',
  take: 7,
  startTc: '12:28:08:08',
  note: '',
  tracks: listTracks({1: 'MixL', 2: 'MixR'}),
};

async function readSampleTakes(filePaths, frameRate) {
  const files = filePaths.map(filePath =>
    openFile({
      name: path.basename(filePath),
      bytes: readFileSync(path.join(SAMPLES_DIRECTORY, filePath)),
    }),
  );
  const {recordings, skippedFiles} = await readRecorderFiles(files, {
    frameRate,
  });
  return {takes: mergeRecordings(recordings), skippedFiles};
}

describeWithSamples('sample files', () => {
  it.each([
    [
      'Sound Devices 702T',
      ['1', '1_1', '1_2', '2', '3', '4'].map(
        suffix => `wav/sounddevices/A101_${suffix}.WAV`,
      ),
      SOUND_DEVICES_TAKES,
    ],
    [
      'Wave Agent mono',
      ['1', '2'].map(suffix => `wav/sounddevices/A101_1_${suffix}.WAV`),
      [SOUND_DEVICES_TAKES[0]],
    ],
    [
      'Metacorder',
      ['1', '2', '3', '4', '5'].map(
        suffix => `wav/metacorder/Sr001-2C-01_0${suffix}.WAV`,
      ),
      [METACORDER_TAKE],
    ],
    ['Zoom F8', ['wav/zoom_f8/Scene_1_2AG-T001_Tr1.WAV'], [ZOOM_TAKE]],
    ['MixPre-10 II', ['wav/mixpre/Testsample-007.WAV'], [MIXPRE_TAKE]],
  ])('reads the %s files', async (_recorder, filePaths, takes) => {
    expect(await readSampleTakes(filePaths, takes[0].frameRate)).toMatchObject({
      takes,
      skippedFiles: [],
    });
  });

  it.each([
    ['23.976', SOUND_DEVICES_TAKES],
    ['25', [{scene: '001', take: 6, startTc: '13:36:06:04'}, METACORDER_TAKE]],
  ])(
    'reads the takes at %s fps of the Wave Agent report',
    async (frameRate, takes) => {
      expect(
        await readSampleTakes(['csv/WaveAgentSoundReport.csv'], frameRate),
      ).toMatchObject({takes});
    },
  );
});
