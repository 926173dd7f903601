import fc from 'fast-check';
import {
  buildBextChunk,
  buildChunk,
  buildDataChunk,
  buildFormatChunk,
  buildIxmlChunk,
  buildIxmlText,
  buildRecorderWav,
  buildRiff,
  buildSparseRf64,
  openFile,
  SAMPLE_RATE,
} from '../../../test/wavFiles';
import {FRAME_RATES} from '../frameRates';
import {formatTimecode} from '../timecode';
import {RecorderFileError} from './RecorderFileError';
import {readWavMetadata} from './wav';

const MAX_READ_BYTES = 256 * 1000;
const SAMPLES_PER_HOUR = 3600 * SAMPLE_RATE;
const LABEL = {SCENE: '12A', TAKE: '003'};

const readWav = (bytes, defaultFrameRate) =>
  readWavMetadata(openFile({bytes}), defaultFrameRate);

const readChunks = (...chunks) =>
  readWav(buildRiff([buildFormatChunk(), ...chunks, buildDataChunk()]), '25');

async function countReadBytes(bytes) {
  const file = openFile({bytes});
  const readBytes = jest.fn(file.readBytes);
  await Promise.allSettled([readWavMetadata({...file, readBytes})]);
  return readBytes.mock.calls.reduce((sum, [, length]) => sum + length, 0);
}

describe('iXML', () => {
  it('reads the label, timecodes, note and tracks', async () => {
    const {bytes} = buildRecorderWav({take: 3, note: 'Café <noise> & hum'});
    expect(await readWav(bytes)).toMatchObject({
      scene: '12A',
      take: 3,
      startTc: '10:00:00:00',
      endTc: '10:00:02:00',
      frameRate: '25',
      note: 'Café <noise> & hum',
      date: '2027-01-09',
      tracks: [
        {index: 1, name: 'Boom'},
        {index: 2, name: 'Lav 1'},
      ],
    });
  });

  it.each([
    [{SCENE: '001'}, {scene: '001'}],
    [
      {TAKE: '3PU', NOTE: 'Good'},
      {take: 3, note: 'Take 3PU. Good'},
    ],
    [{TAKE: 'WT'}, {take: null}],
    [{CIRCLED: 'TRUE'}, {circled: true}],
    [{CIRCLED: 'FALSE'}, {circled: false}],
    [{WILD_TRACK: 'TRUE'}, {wild: true}],
    [{TAKE_TYPE: 'NO_GOOD,FALSE_START'}, {falseStart: true}],
    [{SPEED: {NOTE: 'camera overcranked'}}, {note: ''}],
    [{SPEED: {TIMECODE_RATE: '50/1'}}, {frameRate: '50', startTc: ''}],
    [{SPEED: {TIMECODE_RATE: ['24/1', '24/1']}}, {frameRate: '24'}],
    [
      {TRACK_LIST: {TRACK: {CHANNEL_INDEX: 3, NAME: 'BOOM'}}},
      {tracks: [{index: 3, name: 'BOOM'}]},
    ],
  ])('reads %j as %j', async (elements, expected) => {
    expect(await readChunks(buildIxmlChunk(elements))).toMatchObject(expected);
  });

  it.each([
    ['Caf&#233;', 'Café'],
    ['Tom & Jerry', 'Tom & Jerry'],
    ['&amp;lt;', '&lt;'],
    ['<![CDATA[a < b]]>', 'a < b'],
  ])('decodes the note %s', async (content, note) => {
    const chunk = buildChunk(
      'iXML',
      `<BWFXML><NOTE>${content}</NOTE></BWFXML>`,
    );
    expect(await readChunks(chunk)).toMatchObject({note});
  });

  it('ignores stale bytes after a NUL', async () => {
    const body = Buffer.from(`${buildIxmlText(LABEL)}\0\xff</TAKE>`, 'latin1');
    expect(await readChunks(buildChunk('iXML', body))).toMatchObject({take: 3});
  });

  it('has priority over bext', async () => {
    const metadata = await readChunks(
      buildBextChunk({
        description: 'sSCENE=9\r\nsNOTE=old\r\nsSPEED=030.000-ND',
      }),
      buildIxmlChunk({
        ...LABEL,
        NOTE: '',
        SPEED: {
          TIMECODE_RATE: '24/1',
          TIMESTAMP_SAMPLES_SINCE_MIDNIGHT_LO: SAMPLES_PER_HOUR,
        },
      }),
    );
    expect(metadata).toMatchObject({
      scene: '12A',
      note: '',
      frameRate: '24',
      startTc: '01:00:00:00',
    });
  });
});

describe('bext', () => {
  it.each(['s', 'g', ''])(
    'reads description keys with the prefix "%s"',
    async prefix => {
      const description = [
        'SPEED=023.976-ND',
        'SCENE=2C',
        'TAKE=01',
        'TRK3=Zoë',
      ]
        .map(line => `${prefix}${line}\r\n`)
        .join('');
      expect(await readChunks(buildBextChunk({description}))).toMatchObject({
        frameRate: '23.976',
        scene: '2C',
        take: 1,
        tracks: [{index: 3, name: 'Zoë'}],
      });
    },
  );

  it.each([
    ['2019:01:01', '2019-01-01'],
    ['0000-00-00', null],
  ])('reads the date %s as %s', async (date, expected) => {
    expect((await readChunks(buildBextChunk({date}))).date).toBe(expected);
  });

  it('lists unnamed tracks for a file that names none', async () => {
    const {tracks} = await readChunks(buildBextChunk());
    expect(tracks).toEqual([{index: 1, name: ''}]);
  });

  it('ignores a description that ends inside a character when iXML has the text', async () => {
    const note = '雨'.repeat(100);
    const metadata = await readChunks(
      buildBextChunk({description: `sNOTE=${note}`}),
      buildIxmlChunk({NOTE: note}),
    );
    expect(metadata.note).toBe(note);
  });
});

describe('timecode', () => {
  it('reads every start timecode at every frame rate', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...FRAME_RATES),
        fc.nat(),
        async (frameRate, frameIndex) => {
          const startTc = formatTimecode(frameIndex, frameRate);
          const {bytes} = buildRecorderWav({frameRate, startTc});
          expect(await readWav(bytes)).toMatchObject({frameRate, startTc});
        },
      ),
    ));

  it.each([
    ['23.976', 2190940753, '12:39:59:00'],
    ['29.97DF', 10 * SAMPLES_PER_HOUR, '10:00:00:01'],
    ['25', 25 * SAMPLES_PER_HOUR, '01:00:00:00'],
  ])(
    'converts at %s the time reference %d to %s',
    async (frameRate, timeReference, startTc) => {
      const chunks = [
        buildFormatChunk(),
        buildBextChunk({timeReference}),
        buildDataChunk(),
      ];
      expect(await readWav(buildRiff(chunks), frameRate)).toMatchObject({
        startTc,
      });
    },
  );

  it.each([
    ['above 32 bits', 1, 3653832704, 96000, '23:00:00:00'],
    ['written as a signed number', 0, -1940552340, 48000, '13:37:30:07'],
  ])(
    'reads an iXML time reference %s',
    async (_description, high, low, rate, startTc) => {
      const SPEED = {
        TIMESTAMP_SAMPLES_SINCE_MIDNIGHT_HI: high,
        TIMESTAMP_SAMPLES_SINCE_MIDNIGHT_LO: low,
        TIMESTAMP_SAMPLE_RATE: rate,
      };
      expect(await readChunks(buildIxmlChunk({SPEED}))).toMatchObject({
        startTc,
      });
    },
  );

  it('wraps the end timecode at midnight', async () => {
    const {bytes} = buildRecorderWav({startTc: '23:59:59:00'});
    expect((await readWav(bytes)).endTc).toBe('00:00:01:00');
  });
});

describe('layout', () => {
  const buildRf64 = dataSize =>
    buildSparseRf64({dataSize, trailingChunks: [buildIxmlChunk(LABEL)]});

  it('reads chunks of odd sizes in any order', () => {
    const chunks = [
      buildFormatChunk(),
      buildBextChunk(),
      buildIxmlChunk(LABEL),
      buildChunk('PAD ', 'odd'),
      buildDataChunk(3),
    ];
    return fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(chunks, {minLength: chunks.length}),
        async shuffledChunks => {
          expect(await readWav(buildRiff(shuffledChunks))).toMatchObject({
            take: 3,
            date: '2027-01-09',
          });
        },
      ),
    );
  });

  it('reads iXML after 5 GB of RF64 audio', async () => {
    expect(await readWav(buildRf64(5e9))).toMatchObject({scene: '12A'});
  });

  it('reads as many bytes of a 5 GB file as of a small one', async () => {
    expect(await countReadBytes(buildRf64(5e9))).toBe(
      await countReadBytes(buildRf64(2)),
    );
  });

  it.each([
    ['a 1 MB iXML chunk', [buildChunk('iXML', ' '.repeat(1e6))]],
    [
      'repeated iXML chunks',
      Array(9).fill(buildChunk('iXML', ' '.repeat(1e5))),
    ],
    ['50,000 chunks', Array(50_000).fill(buildChunk('JUNK', ''))],
  ])('reads at most 256 KB of a file with %s', async (_description, chunks) => {
    expect(await countReadBytes(buildRiff(chunks))).toBeLessThan(
      MAX_READ_BYTES,
    );
  });
});

describe('errors', () => {
  const {bytes} = buildRecorderWav({lengthSeconds: 0});
  const latin1Ixml = Buffer.from(buildIxmlText({NOTE: 'Zoë'}), 'latin1');

  it.each([
    ['no bext or iXML', buildChunk('LIST', 'INFO'), 'noMetadata'],
    ['blank iXML only', buildChunk('iXML', '  \0\0'), 'noMetadata'],
    ['Latin-1 iXML', buildChunk('iXML', latin1Ixml), 'notUtf8'],
    ['unclosed iXML', buildChunk('iXML', '<BWFXML><SCENE>1'), 'damaged'],
    [
      'a non-numeric channel index',
      buildIxmlChunk({TRACK_LIST: {TRACK: {CHANNEL_INDEX: 'x'}}}),
      'damaged',
    ],
  ])('rejects a file with %s', async (_description, chunk, code) => {
    await expect(readChunks(chunk)).rejects.toMatchObject({code});
  });

  it('rejects a sample rate of 0', async () => {
    const chunks = [
      buildFormatChunk({sampleRate: 0}),
      buildBextChunk(),
      buildDataChunk(),
    ];
    await expect(readWav(buildRiff(chunks))).rejects.toMatchObject({
      code: 'damaged',
    });
  });

  it('rejects another file format', async () => {
    await expect(
      readWav(Buffer.from('%PDF-1.7 and more')),
    ).rejects.toMatchObject({code: 'notWav'});
  });

  it('rejects a file that is truncated at any offset', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), async length => {
        await expect(readWav(bytes.subarray(0, length))).rejects.toMatchObject({
          code: 'damaged',
        });
      }),
    ));

  it('rejects an altered file only with RecorderFileError', () => {
    const alteration = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
    return fc.assert(
      fc.asyncProperty(
        fc.array(alteration, {minLength: 1, maxLength: 4}),
        async alterations => {
          const alteredBytes = Buffer.from(bytes);
          alterations.forEach(([offset, value]) =>
            alteredBytes.writeUInt8(value, offset),
          );
          const [{status, reason}] = await Promise.allSettled([
            readWav(alteredBytes, '25'),
          ]);
          return status === 'fulfilled' || reason instanceof RecorderFileError;
        },
      ),
      {numRuns: 1000},
    );
  });
});
