import {padNumber} from '../../src/domain/formats';
import {formatTimecode, parseTimecode} from '../../src/domain/timecode';
import {buildTake, buildTracks} from '../../test/builders';

const buildLav = (lavNumber, castMemberId) => ({
  name: `Lav ${lavNumber}`,
  castMemberId,
});

export const CURRENT_TRACKS = buildTracks(
  'Mix L',
  'Boom',
  buildLav(1, 'mara'),
  buildLav(2, 'jonas'),
  {name: 'Lav 3', armed: false},
);
const GARAGE_TRACKS = buildTracks(
  'Mix L',
  'Boom',
  buildLav(1, 'mara'),
  buildLav(2, 'mechanic'),
);
const OFFICE_TRACKS = buildTracks(
  'Mix L',
  'Boom',
  buildLav(1, 'mara'),
  buildLav(2, 'jonas'),
  buildLav(3, 'dispatcher'),
  'Plant',
);

const buildCircled = note => ({note, circled: true});

// Scene, slate, tracks, and the fields of each take.
const SETUPS = [
  [
    '9',
    'A',
    GARAGE_TRACKS,
    [{}, {note: 'Traffic under first line'}, buildCircled('Good')],
  ],
  [
    '9',
    'B',
    GARAGE_TRACKS,
    [
      {},
      {note: 'Boom shadow, reframed'},
      {},
      buildCircled('Good. Mechanic ad-libs at the end; only on the boom'),
    ],
  ],
  [
    '10',
    'A',
    GARAGE_TRACKS,
    [{}, {}, {note: 'plane overhead, bad'}, buildCircled('Good')],
  ],
  ['10', 'B', GARAGE_TRACKS, [{}, {note: 'Tail slate'}, buildCircled('')]],
  [
    '11',
    'A',
    OFFICE_TRACKS,
    [{note: 'Generator hum, moved for take 2'}, {}, buildCircled('Good')],
  ],
  [
    '11',
    'B',
    OFFICE_TRACKS,
    [
      {note: 'Jonas off mic on last line'},
      buildCircled('Clean. Best for Mara'),
      {
        note: 'Room tone, garage, 60 s',
        wild: true,
        tracks: buildTracks('Mix L', 'Boom'),
      },
    ],
  ],
  [
    '12',
    'A',
    CURRENT_TRACKS,
    [
      {falseStart: true},
      {note: 'plane overhead, bad from line 4'},
      buildCircled('Good. Door slam clear of dialogue'),
      {note: 'clothing rustle on Jonas'},
    ],
  ],
  ['12', 'B', CURRENT_TRACKS, [{}]],
];

const FRAMES_BETWEEN_TAKES = 23_557;

/** Returns 25 takes for `day`. */
export function buildSampleTakes(day, project, filePrefix) {
  const firstFrameIndex = parseTimecode('08:06:10:00', project.frameRate);
  return SETUPS.flatMap(([scene, slate, tracks, takes]) =>
    takes.map((fields, index) => ({
      scene,
      slate,
      tracks,
      take: index + 1,
      ...fields,
    })),
  ).map((fields, index) => {
    const startFrameIndex = firstFrameIndex + index * FRAMES_BETWEEN_TAKES;
    const frameCount = fields.falseStart ? 100 : 1750 + (index % 7) * 175;
    return buildTake({
      dayId: day.id,
      startTc: formatTimecode(startFrameIndex, project.frameRate),
      endTc: formatTimecode(startFrameIndex + frameCount, project.frameRate),
      fileName: `${filePrefix}${padNumber(day.dayNumber, 2)}_T${padNumber(index + 1, 3)}`,
      ...fields,
    });
  });
}
