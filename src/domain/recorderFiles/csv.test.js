import fc from 'fast-check';
import {MAX_CSV_ROW_COUNT, parseSoundReportCsv} from './csv';
import {RecorderFileError} from './RecorderFileError';

const HEADER =
  'File Name,Scene,Take,Frame Rate,Length,Start TC,Circled,Notes,T1,T2,T3';
const ROWS = [
  '12AT01.WAV,12A,01,25 ND,00:00:05,10:00:00:00, ,Café noise,Boom,"Zoë",',
  '12AT02.WAV,12A,02,25 ND,00:01:10,10:05:00:07,Y,,Boom,,',
];
const CLEAN_TEXT = [HEADER, ...ROWS].join('\n');

const parseText = text => parseSoundReportCsv(Buffer.from(text), '25');
const parseRecordings = text => parseText(text).map(row => row.recording);
const parseCell = (heading, cell) =>
  parseText(`Scene,Take,${heading}\n12,1,${cell}`)[0];

function expectErrorFields(operation, fields) {
  expect(operation).toThrow(expect.objectContaining(fields));
}

it('reads a row', () => {
  expect(parseRecordings(CLEAN_TEXT)[0]).toMatchObject({
    fileName: '12AT01.WAV',
    scene: '12A',
    take: 1,
    frameRate: '25',
    startTc: '10:00:00:00',
    endTc: '10:00:05:00',
    isEndApproximate: true,
    circled: false,
    note: 'Café noise',
    tracks: [
      {index: 1, name: 'Boom'},
      {index: 2, name: 'Zoë'},
    ],
  });
});

it.each([
  ['semicolons', text => text.replaceAll(',', ';')],
  ['tabs', text => text.replaceAll(',', '\t')],
  ['a BOM', text => `\ufeff${text}`],
  ['CR line ends', text => text.replaceAll('\n', '\r')],
  ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
  ['mixed line ends', text => text.replace('\n', '\r\n')],
  ['title rows', text => `SOUND REPORT\nProject:,"Night Run"\n\n${text}`],
  [
    'commas in a title above semicolons',
    text => `Day 1, garage, night\n${text.replaceAll(',', ';')}`,
  ],
  ['empty rows', text => `${text.replaceAll('\n', '\n\n,,,\n')}\n`],
  ['short rows', text => text.replace(/,+$/gm, '')],
  ['trailing commas', text => text.replace(/$/gm, ',,')],
  ['upper-case headings', text => text.replace(HEADER, HEADER.toUpperCase())],
  [
    'spaces around the headings',
    text => text.replace(HEADER, HEADER.replaceAll(',', ' , ')),
  ],
  ['a space after each comma', text => text.replaceAll(',', ', ')],
  ['Trk headings', text => text.replace('T1,T2,T3', 'Trk 1,Trk 2,Trk 3')],
  ['a repeated header', () => [HEADER, ROWS[0], HEADER, ROWS[1]].join('\n')],
])('reads the same takes with %s', (_description, transform) => {
  expect(parseRecordings(transform(CLEAN_TEXT))).toEqual(
    parseRecordings(CLEAN_TEXT),
  );
});

it.each([
  ['23.97 ND', '23.976'],
  ['23.98', '23.976'],
  ['"23,976"', '23.976'],
  ['24.000', '24'],
  ['29.97', '29.97ND'],
  ['29.97 NDF', '29.97ND'],
  ['29.97 DF', '29.97DF'],
  ['30 DF', '30DF'],
  ['', '25'],
])('reads the frame rate %j as %s', (cell, frameRate) => {
  expect(parseCell('Frame Rate', cell).recording).toMatchObject({frameRate});
});

it('uses the frame rate of the title rows', () => {
  const [recording] = parseRecordings('Frame Rate:,24\nScene,Take\n12,1');
  expect(recording.frameRate).toBe('24');
});

it.each(['09:05:00:07', '9:05:00:07', '09:05:00;07', '09050007'])(
  'reads the timecode %s',
  cell => {
    expect(parseCell('Start TC', cell).recording.startTc).toBe('09:05:00:07');
  },
);

it.each(['012', '12.0', '1.2E+01', '１２', 'T12'])(
  'reads the take %s as 12',
  cell => {
    expect(parseRecordings(`Scene,Take\n1,${cell}`)).toMatchObject([
      {take: 12, note: ''},
    ]);
  },
);

it('reads a space as an unnamed channel', () => {
  const {recording} = parseCell('Channels,T1,T2,T3', '2(POLY),"Boom"," "," "');
  expect(recording.tracks).toEqual([
    {index: 1, name: 'Boom'},
    {index: 2, name: ''},
  ]);
});

it.each([
  ['Circled', 'maybe', '“maybe” can’t be read under Circled.'],
  ['Day', '#N/A', '“#N/A” can’t be read under Day.'],
  ['FPS', 'PAL', '“PAL” can’t be read under Frame Rate.'],
  ['Notes', 'plane, bad', 'too many cells'],
  ['Channels,Notes,T1,T2', '1,plane, bad,Boom', 'too many cells'],
])('reports the row whose %s is %s', (heading, cell, expected) => {
  expect(parseCell(heading, cell).error).toContain(expected);
});

it.each([
  ['Latin-1', Buffer.from(CLEAN_TEXT, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le')],
])('rejects %s text', (_encoding, bytes) => {
  expectErrorFields(() => parseSoundReportCsv(bytes, '25'), {code: 'notUtf8'});
});

it.each([
  ['no content', '', {code: 'noHeader'}],
  ['other columns', 'Name,Price\nTape,4', {code: 'noHeader'}],
  [
    'too many rows',
    HEADER + '\n1'.repeat(MAX_CSV_ROW_COUNT),
    {code: 'tooManyRows'},
  ],
  ['only a header', HEADER, {code: 'noRows'}],
  [
    'an unclosed quote',
    'Scene,Take,Notes\n1,1,\n1,2,"plane\n1,3,',
    {code: 'invalidQuotes', rowNumber: 3},
  ],
])('rejects a file with %s', (_description, text, fields) => {
  expectErrorFields(() => parseText(text), fields);
});

it('throws only RecorderFileError for a truncated and altered file', () => {
  const offset = fc.nat(CLEAN_TEXT.length - 1);
  fc.assert(
    fc.property(
      offset,
      fc.array(fc.tuple(offset, fc.nat(130))),
      (removedByteCount, alterations) => {
        const bytes = Buffer.from(CLEAN_TEXT);
        alterations.forEach(([index, value]) => bytes.writeUInt8(value, index));
        try {
          const truncatedBytes = bytes.subarray(
            0,
            bytes.length - removedByteCount,
          );
          return parseSoundReportCsv(truncatedBytes, '25').length > 0;
        } catch (error) {
          return error instanceof RecorderFileError;
        }
      },
    ),
    {numRuns: 500},
  );
});
