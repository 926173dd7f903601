import {buildTracks} from '../../../test/builders';
import {buildShootModel} from '../../../test/reportStates';
import {buildReportAle} from './ale';

function buildAle(takeFields, options) {
  return buildReportAle(
    buildShootModel({
      takeCount: takeFields.length,
      trackCount: 4,
      getTakeFields: (_take, index) => takeFields[index],
      ...options,
    }),
  );
}

function parseClips(ale) {
  const lines = ale.split('\r\n');
  const headings = lines[lines.indexOf('Column') + 1].split('\t');
  return lines
    .slice(lines.indexOf('Data') + 1, -1)
    .map(line =>
      Object.fromEntries(
        line.split('\t').map((value, index) => [headings[index], value]),
      ),
    );
}

const buildClip = (fields, options) =>
  parseClips(buildAle([fields], options))[0];

it('writes the Heading, Column and Data sections', () => {
  expect(buildAle([{circled: true, note: 'Good'}]).split('\r\n')).toEqual([
    'Heading',
    'FIELD_DELIM\tTABS',
    'VIDEO_FORMAT\t1080',
    'AUDIO_FORMAT\t48khz',
    'FPS\t25',
    '',
    'Column',
    'Name\tTracks\tStart\tEnd\tScene\tTake\tSoundroll\tCircled\tComments\tAudiotrack1\tAudiotrack2\tAudiotrack3\tAudiotrack4',
    '',
    'Data',
    'NR12_T0001\tA1A2A3A4\t08:00:00:00\t08:00:20:00\t9A\t1\tSR012\tY\tGood\tMix L\tBoom\tPlant\tLav 1 - Mara',
    '',
  ]);
});

it('lists the takes in timecode order', () => {
  const ale = buildAle([{startTc: '11:00:00:00'}, {startTc: '07:00:00:00'}]);
  expect(parseClips(ale).map(clip => clip.Take)).toEqual(['2', '1']);
});

it.each([
  ['29.97DF', '08;00;00;00', '08;00;20;00'],
  ['29.97ND', '08:00:00:00', '08:00:20:00'],
])('writes the timecodes at %s as %s', (frameRate, Start, End) => {
  expect(buildClip({}, {project: {frameRate}})).toMatchObject({Start, End});
});

it.each([
  ['23.976', '23.976'],
  ['29.97DF', '29.97'],
])('writes the frame rate %s as FPS %s', (frameRate, expected) => {
  expect(buildAle([], {project: {frameRate}})).toContain(
    `FPS\t${expected}\r\n`,
  );
});

it.each(['\t', '\n', '\r\n', '\v', '\u0085', '\u2028'])(
  'replaces %j in a note by a space',
  separator => {
    expect(buildClip({note: `plane${separator}bad`}).Comments).toBe(
      'plane bad',
    );
  },
);

it.each([
  ['no start timecode', {startTc: ''}],
  ['no end timecode', {endTc: null}],
  ['a timecode of another frame rate', {endTc: '08:00:20:29'}],
])('omits a take with %s', (_description, fields) => {
  expect(parseClips(buildAle([fields, {}])).map(clip => clip.Take)).toEqual([
    '2',
  ]);
});

it('names a clip without a file name by its label', () => {
  expect(buildClip({fileName: ''}).Name).toBe('9AT1');
});

it('keeps a numeric slate apart from its scene', () => {
  expect(buildClip({slate: '45'}).Scene).toBe('9/45');
});

it('lists only the armed tracks', () => {
  const tracks = buildTracks('Mix', {name: 'Boom', armed: false}, 'Lav');
  expect(buildClip({tracks}).Tracks).toBe('A1A3');
});
