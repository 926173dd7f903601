import {padNumber} from '../src/domain/formats';
import {formatTimecode} from '../src/domain/timecode';
import {selectReportModel} from '../src/stores/slices/reports/selectors';
import {
  buildCastMember,
  buildDay,
  buildProject,
  buildState,
  buildTake,
  buildTracks,
  DAY_ID,
} from './builders';

const CAST = [
  ['Mara', 'Ines Okafor'],
  ['Mechanic', 'Luis Ortega'],
  ['Jonas', 'Tom Lindqvist'],
  ['Dispatcher', 'Priya Raman'],
].map(([character, name], index) =>
  buildCastMember({id: `cast-${index}`, character, name}),
);

const NOTES = [
  '',
  'Traffic under first line',
  'Good',
  '',
  'Boom shadow, reframed',
  '',
  'Good. Mechanic ad-libs at the end; only on the boom, he had turned away from his lav',
  '',
  'plane overhead, bad',
];

const FIRST_FRAME_INDEX = 8 * 3600 * 25;
const FRAMES_BETWEEN_TAKES = 1033;
const TAKES_PER_SLATE = 4;
const TAKES_PER_SCENE = 12;

/** A mix, a boom, a plant, then radio microphones whose cast changes with the scene. */
function buildSceneTracks(trackCount, sceneIndex) {
  const radioTracks = Array.from({length: trackCount}, (_, index) => ({
    name: `Lav ${index + 1}`,
    castMemberId: CAST[(index + (index % 2) * 2 * sceneIndex) % CAST.length].id,
  }));
  return buildTracks('Mix L', 'Boom', 'Plant', ...radioTracks).slice(
    0,
    trackCount,
  );
}

function buildShootTake(index, trackCount) {
  const sceneIndex = Math.floor(index / TAKES_PER_SCENE);
  const startFrameIndex = FIRST_FRAME_INDEX + index * FRAMES_BETWEEN_TAKES;
  const wild = index % 40 === 19;
  return buildTake({
    fileName: `NR12_T${padNumber(index + 1, 4)}`,
    scene: String(9 + sceneIndex),
    slate: 'ABC'[Math.floor((index % TAKES_PER_SCENE) / TAKES_PER_SLATE)],
    take: (index % TAKES_PER_SLATE) + 1,
    startTc: formatTimecode(startFrameIndex, '25'),
    endTc: formatTimecode(startFrameIndex + 500 + (index % 7) * 75, '25'),
    circled: index % TAKES_PER_SLATE === 2,
    falseStart: index % 16 === 4,
    wild,
    note: wild ? 'Room tone, garage' : NOTES[index % NOTES.length],
    tracks: buildSceneTracks(trackCount, sceneIndex),
  });
}

/**
 * Builds the state of one realistic shooting day. `project`, `day` and `settings`
 * replace fields, as does `getTakeFields(take, index)` for each take.
 */
export function buildShootState({
  takeCount,
  trackCount = 6,
  project,
  day,
  settings,
  cast = CAST,
  getTakeFields = () => ({}),
}) {
  return buildState({
    projects: [
      buildProject({
        boomOperator: 'Noor Haddad',
        director: 'Elena Brandt',
        bitDepth: 24,
        tone: '−20 dBFS',
        ...project,
      }),
    ],
    days: [
      buildDay({
        dayNumber: 12,
        roll: 'SR012',
        note: 'Garage interior under a flight path.',
        ...day,
      }),
    ],
    cast,
    takes: Array.from({length: takeCount}, (_, index) => {
      const take = buildShootTake(index, trackCount);
      return {...take, ...getTakeFields(take, index)};
    }),
    settings: {
      mixerName: 'Sam Whitlock',
      mixerEmail: 'sam@example.com',
      ...settings,
    },
  });
}

/** Takes the options of `buildShootState`. */
export function buildShootModel(options) {
  return selectReportModel(buildShootState(options), DAY_ID);
}

/** Options for `buildShootState` that set every name to `name` and every note to `note`. */
export function createUniformTextOptions(name, note) {
  const fillFields = (...keys) =>
    Object.fromEntries(keys.map(key => [key, name]));
  return {
    project: fillFields(
      'name',
      'production',
      'boomOperator',
      'director',
      'recorder',
      'tone',
    ),
    day: {...fillFields('roll', 'location'), note},
    settings: fillFields('mixerName', 'mixerPhone', 'mixerEmail'),
    cast: CAST.map(castMember => ({
      ...castMember,
      ...fillFields('name', 'character'),
    })),
    getTakeFields: take => ({
      ...fillFields('fileName', 'scene', 'slate'),
      note,
      tracks: take.tracks.map(track => ({...track, name})),
    }),
  };
}
