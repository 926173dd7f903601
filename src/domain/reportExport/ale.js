import {getCastPrimaryName} from '../cast';
import {getFrameRateDefinition} from '../frameRates';
import {removeWavExtension} from '../wavFileName';

const FIELD_HEADINGS = [
  'Name',
  'Tracks',
  'Start',
  'End',
  'Scene',
  'Take',
  'Soundroll',
  'Circled',
  'Comments',
];

// ALE has no quoting, so a tab or line break inside a value would shift the columns.
const SEPARATOR_PATTERN = /[\p{Cc}\u2028\u2029]+/gu;

const formatLine = values =>
  values
    .map(value => String(value).replace(SEPARATOR_PATTERN, ' ').trim())
    .join('\t');

/** `12A`, or `12/45` for a numeric slate. */
function formatSetup({scene, slate}) {
  const parts = [scene.trim(), slate.trim()].filter(Boolean);
  return parts.join(/^\d/.test(slate.trim()) ? '/' : '');
}

/** `Lav 1 - Mara`. */
function formatTrack({name, character, castName}) {
  const primaryName = getCastPrimaryName({character, name: castName});
  return [name.trim(), primaryName].filter(Boolean).join(' - ');
}

function listValues({project, day, trackIndexes}, row) {
  const {isDropFrame} = getFrameRateDefinition(project.frameRate);
  const separator = isDropFrame ? ';' : ':';
  const setup = formatSetup(row);
  const trackTexts = new Map(
    row.tracks.map(track => [track.index, formatTrack(track)]),
  );
  return [
    // Name and Tracks are mandatory.
    removeWavExtension(row.fileName) || `${setup}T${row.take}`,
    row.tracks.map(({index}) => `A${index}`).join('') || 'A1',
    row.startTc.replaceAll(':', separator),
    row.endTc.replaceAll(':', separator),
    setup,
    row.take,
    day.roll,
    row.circled ? 'Y' : 'N',
    row.note,
    ...trackIndexes.map(index => trackTexts.get(index) ?? ''),
  ];
}

/** Returns a day's report model as Avid Log Exchange. Omits each take without two valid timecodes. */
export function buildReportAle(model) {
  const {project, trackIndexes, rows} = model;
  const lines = [
    ['Heading'],
    ['FIELD_DELIM', 'TABS'],
    ['VIDEO_FORMAT', '1080'],
    ['AUDIO_FORMAT', `${Math.floor(project.sampleRate / 1000)}khz`],
    ['FPS', parseFloat(project.frameRate)],
    [],
    ['Column'],
    [...FIELD_HEADINGS, ...trackIndexes.map(index => `Audiotrack${index}`)],
    [],
    ['Data'],
    ...rows
      .filter(row => row.durationSeconds !== null)
      .map(row => listValues(model, row)),
  ];
  return lines.map(values => `${formatLine(values)}\r\n`).join('');
}
