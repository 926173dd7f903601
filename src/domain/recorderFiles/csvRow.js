import {CSV_HEADINGS, unescapeFormula, UNNAMED_TRACK} from '../csvFormat';
import {FRAME_RATES, getFrameRateDefinition} from '../frameRates';
import {
  convertToSeconds,
  formatTimecode,
  isValidTimecode,
  parseTimecode,
} from '../timecode';
import {
  parseDate,
  parseFrameRate,
  parseTakeAndNote,
  parseWholeNumber,
} from './fieldValues';
import {createRecording} from './recording';

const FALSE_PATTERN = /^(?:|0|-|f|n|no|off|false)$/i;
// Any other single character is a check mark.
const TRUE_PATTERN = /^(?:.|yes|on|true|circled|wild)$/i;
const TIMECODE_PATTERN = /^(\d\d?)[:;.]?(\d\d)[:;.]?(\d\d)[:;.]?(\d\d)$/;
const LENGTH_PATTERN = /^(?:(\d\d?):)?(\d\d?):(\d\d)$/;

// Papa keeps the quotes of a cell that has a space before its opening quote.
const PADDED_QUOTES_PATTERN = /^ +"(.*)" *$/;

function getCell(cells, columnIndex) {
  const text = (cells[columnIndex] ?? '').replace(PADDED_QUOTES_PATTERN, '$1');
  return unescapeFormula(text.trim()).trim();
}

/** Returns other text unchanged, for getRecordingError to report. */
function normalizeTimecode(text) {
  const match = TIMECODE_PATTERN.exec(text);
  return match ? match.slice(1).join(':').padStart(11, '0') : text;
}

function estimateEndTc(startTc, lengthText, frameRate) {
  const match = LENGTH_PATTERN.exec(lengthText);
  if (
    !match ||
    !FRAME_RATES.includes(frameRate) ||
    !isValidTimecode(startTc, frameRate)
  ) {
    return null;
  }
  const [hours, minutes, seconds] = match
    .slice(1)
    .map(digits => Number(digits ?? 0));
  const lengthSeconds = convertToSeconds({hours, minutes, seconds});
  const {numerator, denominator} = getFrameRateDefinition(frameRate);
  const frameCount = Math.round((lengthSeconds * numerator) / denominator);
  return formatTimecode(
    parseTimecode(startTc, frameRate) + frameCount,
    frameRate,
  );
}

function listTracks(cells, trackColumns, channelCount) {
  const tracks = [];
  for (const [index, columns] of trackColumns) {
    const name = getCell(cells, columns.name);
    const cast = {
      character: getCell(cells, columns.character),
      name: getCell(cells, columns.cast),
    };
    const hasCast = cast.character !== '' || cast.name !== '';
    // Wave Agent writes a space for a channel without a name.
    const isUnnamedChannel =
      cells[columns.name] === ' ' && index <= channelCount;
    if (name !== '' || hasCast || isUnnamedChannel) {
      tracks.push({
        index,
        name: name === UNNAMED_TRACK ? '' : name,
        ...(hasCast && {cast}),
      });
    }
  }
  return tracks;
}

function parseFlag(text) {
  if (FALSE_PATTERN.test(text)) {
    return false;
  }
  return TRUE_PATTERN.test(text) ? true : null;
}

// Each parser returns null for text that it cannot read.
const PARSER_BY_FIELD = {
  circled: parseFlag,
  dayNumber: parseWholeNumber,
  falseStart: parseFlag,
  frameRate: parseFrameRate,
  wild: parseFlag,
};

function findUnreadableField(getField) {
  return Object.keys(PARSER_BY_FIELD).find(
    field =>
      getField(field) !== '' &&
      PARSER_BY_FIELD[field](getField(field)) === null,
  );
}

/** Returns `{recording, error}`. `error` is the user-facing reason why the cells are unreliable, or null. */
export function parseRow(cells, header, defaultFrameRate) {
  const getField = field => getCell(cells, header.fieldColumns[field]);
  const channelCount = parseInt(getField('channelCount'), 10);
  const frameRate = parseFrameRate(getField('frameRate')) ?? defaultFrameRate;
  const startTc = normalizeTimecode(getField('startTc'));
  const endTc = normalizeTimecode(getField('endTc'));

  const recording = createRecording({
    fileName: getField('fileName'),
    scene: getField('scene'),
    slate: getField('slate'),
    ...parseTakeAndNote(getField('take'), getField('note')),
    startTc,
    endTc: endTc || estimateEndTc(startTc, getField('length'), frameRate),
    isEndApproximate: endTc === '',
    frameRate,
    circled: parseFlag(getField('circled')),
    falseStart: parseFlag(getField('falseStart')),
    wild: parseFlag(getField('wild')),
    tracks: listTracks(cells, header.trackColumns, channelCount),
    date: parseDate(getField('date')),
    dayNumber: parseWholeNumber(getField('dayNumber')),
    isExportedTake: header.isExport,
  });

  const hasExtraCells =
    cells.slice(header.columnCount).some(cell => cell.trim() !== '') ||
    recording.tracks.filter(track => track.name !== '').length > channelCount;
  if (hasExtraCells) {
    return {
      recording,
      error: 'The row has too many cells. Look for a comma in its note.',
    };
  }
  const field = findUnreadableField(getField);
  return {
    recording,
    error: field
      ? `“${getField(field)}” can’t be read under ${CSV_HEADINGS[field]}.`
      : null,
  };
}
