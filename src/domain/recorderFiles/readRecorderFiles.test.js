import {
  buildDataChunk,
  buildFormatChunk,
  buildRecorderWav,
  buildRiff,
  buildTextFile,
  openFile,
} from '../../../test/wavFiles';
import {
  MAX_IMPORT_CSV_BYTES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../constants/limits';
import {readRecorderFiles} from './readRecorderFiles';

const openWav = fields => openFile(buildRecorderWav(fields));
const openCsv = (...lines) => openFile(buildTextFile('Report.CSV', lines));
const readFiles = (files, options) =>
  readRecorderFiles(files, {frameRate: '25', ...options});

const bareWavBytes = buildRiff([buildFormatChunk(), buildDataChunk()]);

it.each([
  [
    'Recorded at 23.976 fps. This project is 25 fps.',
    openWav({frameRate: '23.976'}),
  ],
  ['Recorded at 50 fps.', openCsv('Scene,Take,FPS', '1,1,50')],
  ['It has track 17.', openWav({tracks: {1: 'Mix', 17: 'Lav'}})],
  ['It has no metadata', openFile({name: 'bounce.wav', bytes: bareWavBytes})],
  ['It has no scene or take.', openWav({scene: '', take: ''})],
  ['Its take isn’t a number from 1 to 9,999.', openWav({take: 10000})],
  ['damaged or cut short', {...openWav(), fileSize: 900}],
  [
    'over 100 characters',
    openWav({tracks: {1: 'x'.repeat(MAX_NAME_LENGTH + 1)}}),
  ],
  ['over 2,000 characters', openWav({note: 'x'.repeat(MAX_NOTE_LENGTH + 1)})],
  [
    '“10:00:00:29” isn’t a timecode at 25 fps.',
    openCsv('Scene,Take,Start TC', '1,1,10:00:00:29'),
  ],
  [
    'isn’t UTF-8',
    openFile({name: 'a.csv', bytes: Buffer.from('Zoë', 'latin1')}),
  ],
  [
    'isn’t a WAV file or a CSV',
    openFile(buildTextFile('a.pdf', ['%PDF-1.7 content'])),
  ],
  [
    'still connected',
    {...openWav(), readBytes: () => Promise.reject(new Error('EIO'))},
  ],
  ['Copy it to this device', {...openWav(), fileSize: null}],
])('skips only the file whose reason has "%s"', async (expected, file) => {
  expect(await readFiles([file, openWav({name: 'good.wav'})])).toEqual({
    recordings: [expect.objectContaining({fileName: 'good.wav'})],
    skippedFiles: [
      {
        name: expect.stringContaining(file.name),
        reason: expect.stringContaining(expected),
      },
    ],
  });
});

it('names a skipped CSV row by its file name and row number', async () => {
  const file = openCsv('File Name,Scene,Take', 'a.wav,1,1', 'b.wav,,');
  const {skippedFiles} = await readFiles([file]);
  expect(skippedFiles.map(({name}) => name)).toEqual(['b.wav · row 3']);
});

it('skips the CSV that exceeds MAX_IMPORT_CSV_BYTES in total, without reading it', async () => {
  const readBytes = jest.fn();
  const {skippedFiles} = await readFiles([
    openCsv('Scene,Take', '1,1'),
    {name: 'large.csv', fileSize: MAX_IMPORT_CSV_BYTES, readBytes},
  ]);
  expect(skippedFiles).toEqual([
    {name: 'large.csv', reason: 'One import takes up to 10 MB of CSV.'},
  ]);
  expect(readBytes).not.toHaveBeenCalled();
});

it('reports progress after each file', async () => {
  const onProgress = jest.fn();
  await readFiles([openWav(), openWav()], {onProgress});
  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

it('reads no further file after an abort', async () => {
  const controller = new AbortController();
  const {recordings} = await readFiles([openWav(), openWav()], {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  expect(recordings).toHaveLength(1);
});
