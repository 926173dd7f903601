import {getTakeMarks, getTrackKey, getTrackText} from './cellText';
import {FONTS, RING_INSET, RING_SIZE} from './metrics';
import {measureText} from './textLayout';

// Widths in ems. Longer text wraps, so that one name cannot take the page.
const MAX_FILE_NAME_EMS = 18;
const MAX_SCENE_EMS = 9;
const MAX_TRACK_EMS = 15;
const MAX_TRACK_WORD_EMS = 8;

const TEXT_COLUMNS = [
  {field: 'fileName', head: 'FILE', maxEms: MAX_FILE_NAME_EMS},
  {field: 'scene', head: 'SCENE', maxEms: MAX_SCENE_EMS},
  {field: 'slate', head: 'SLATE', maxEms: MAX_SCENE_EMS},
];
const SECONDS_PER_HOUR = 3600;

/** Returns the text of each different track cell. */
export function getDistinctTracks(rows) {
  const tracksByKey = new Map();
  for (const {tracks, circled} of rows) {
    for (const track of tracks) {
      const key = getTrackKey(track, circled);
      if (!tracksByKey.has(key)) {
        tracksByKey.set(key, {
          index: track.index,
          isBold: circled,
          ...getTrackText(track),
        });
      }
    }
  }
  return [...tracksByKey.values()];
}

/** A column's `width` is that of its text, without padding and rule. */
function createColumn(head, textWidths, maxWidth = Infinity) {
  const textWidth = Math.min(Math.max(0, ...textWidths), Math.floor(maxWidth));
  const headWidth = measureText(head, FONTS.columnHead);
  return {head, headWidth, width: Math.max(textWidth, headWidth)};
}

function measureTakeNumber(row, scale) {
  const font = {size: scale.fontSize, isBold: row.circled};
  const numberWidth = measureText(String(row.take), font) + 2 * RING_INSET;
  const marks = getTakeMarks(row);
  const marksWidth = marks
    ? measureText(` ${marks}`, {size: scale.secondaryFontSize})
    : 0;
  return Math.max(RING_SIZE, numberWidth) + marksWidth;
}

/** `wordWidth` is the width that keeps each word whole. */
function createTrackColumn(index, distinctTracks, scale) {
  const head = `TR ${index}`;
  const texts = distinctTracks
    .filter(track => track.index === index)
    .flatMap(({title, subtitle, isBold}) => [
      {text: title, font: {size: scale.fontSize, isBold}},
      {text: subtitle, font: {size: scale.secondaryFontSize}},
    ]);
  const textWidths = texts.map(({text, font}) => measureText(text, font));
  const wordWidths = texts.map(({text, font}) =>
    Math.max(...text.split(' ').map(word => measureText(word, font))),
  );
  return {
    index,
    ...createColumn(head, textWidths, MAX_TRACK_EMS * scale.fontSize),
    wordWidth: createColumn(
      head,
      wordWidths,
      MAX_TRACK_WORD_EMS * scale.fontSize,
    ).width,
  };
}

/** Returns each group of columns at the widths that avoid wrapping. */
export function measureColumns({rows, trackIndexes}, distinctTracks, scale) {
  const size = scale.fontSize;
  const boldFont = {size, isBold: true};
  const measureField = field =>
    rows.map(row => measureText(row[field], {size, isBold: row.circled}));
  const hasHourLongTake = rows.some(
    row => Math.round(row.durationSeconds) >= SECONDS_PER_HOUR,
  );

  return {
    textColumns: TEXT_COLUMNS.map(({field, head, maxEms}) => ({
      field,
      ...createColumn(head, measureField(field), maxEms * size),
    })),
    numberColumns: [
      createColumn(
        'TAKE',
        rows.map(row => measureTakeNumber(row, scale)),
      ),
      createColumn('START TC', [measureText('00:00:00:00', boldFont)]),
      createColumn('LENGTH', [
        measureText(hasHourLongTake ? '00:00:00' : '00:00', boldFont),
      ]),
    ],
    trackColumns: trackIndexes.map(index =>
      createTrackColumn(index, distinctTracks, scale),
    ),
  };
}
