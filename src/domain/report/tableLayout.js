import {getTakeMarks, getTrackKey, getTrackText} from './cellText';
import {
  FONTS,
  RING_INSET,
  RING_SIZE,
  RULE_WIDTH,
  TABLE_SCALES,
} from './metrics';
import {measureText} from './textLayout';
import {fitWidths, shrinkWidths, sumValues} from './widths';

// Widths in ems. Longer text wraps, so that one name cannot take the page.
const MAX_FILE_NAME_EMS = 18;
const MAX_SCENE_EMS = 9;
const MAX_TRACK_EMS = 15;
const MIN_TRACK_EMS = 3.8;
const MIN_NOTE_EMS = 17;

const TEXT_COLUMNS = [
  {field: 'fileName', head: 'FILE', maxEms: MAX_FILE_NAME_EMS},
  {field: 'scene', head: 'SCENE', maxEms: MAX_SCENE_EMS},
  {field: 'slate', head: 'SLATE', maxEms: MAX_SCENE_EMS},
];
const SECONDS_PER_HOUR = 3600;

function getDistinctTracks(rows) {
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
  return {
    head,
    width: Math.max(textWidth, measureText(head, FONTS.columnHead)),
  };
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

/** Returns each group of columns at the widths that avoid wrapping. */
function measureColumns({rows, trackIndexes}, distinctTracks, scale) {
  const size = scale.fontSize;
  const boldFont = {size, isBold: true};
  const measureField = field =>
    rows.map(row => measureText(row[field], {size, isBold: row.circled}));
  const measureTrack = ({title, subtitle, isBold}) =>
    Math.max(
      measureText(title, {size, isBold}),
      measureText(subtitle, {size: scale.secondaryFontSize}),
    );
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
    trackColumns: trackIndexes.map(index => ({
      index,
      ...createColumn(
        `TR ${index}`,
        distinctTracks.filter(track => track.index === index).map(measureTrack),
        MAX_TRACK_EMS * size,
      ),
    })),
  };
}

const getWidths = columns => columns.map(column => column.width);
const sumWidths = columns => sumValues(getWidths(columns));
const setWidths = (columns, widths) =>
  columns.map((column, index) => ({...column, width: widths[index]}));

/** Returns the width that a cell's padding and rule add to its text. */
export function getCellInset(scale) {
  return 2 * scale.cellPadding + RULE_WIDTH;
}

/** Returns the columns of a table layout from left to right. */
export function listColumns({
  textColumns,
  numberColumns,
  trackColumns,
  noteColumn,
}) {
  const columns = [...textColumns, ...numberColumns, ...trackColumns];
  return noteColumn ? [...columns, noteColumn] : columns;
}

/** Adds `spareWidth`, which can be negative, to the tracks; the text columns shrink last. */
function fitColumns({textColumns, trackColumns}, spareWidth, scale) {
  const sharedWidth =
    sumWidths(textColumns) + sumWidths(trackColumns) + spareWidth;
  const minTracksWidth =
    trackColumns.length * Math.floor(MIN_TRACK_EMS * scale.fontSize);
  const textWidths = shrinkWidths(
    getWidths(textColumns),
    sharedWidth - minTracksWidth,
  );
  const trackWidths = fitWidths(
    getWidths(trackColumns),
    sharedWidth - sumValues(textWidths),
  );
  return {
    textColumns: setWidths(textColumns, textWidths),
    trackColumns: setWidths(trackColumns, trackWidths),
  };
}

/**
 * Chooses the largest scale that leaves room for a note column. When none does,
 * `noteColumn` is null, notes print below their takes, and tracks get the width.
 */
export function computeTableLayout(model, tableWidth) {
  const distinctTracks = getDistinctTracks(model.rows);
  let layout;
  let spareWidth;
  for (const scale of TABLE_SCALES) {
    layout = {
      tableWidth,
      scale,
      noteColumn: null,
      ...measureColumns(model, distinctTracks, scale),
    };
    const columns = listColumns(layout);
    spareWidth =
      tableWidth - sumWidths(columns) - columns.length * getCellInset(scale);
    const noteWidth = spareWidth - getCellInset(scale);
    if (noteWidth >= MIN_NOTE_EMS * scale.fontSize) {
      return {...layout, noteColumn: {head: 'NOTES', width: noteWidth}};
    }
  }
  return {...layout, ...fitColumns(layout, spareWidth, layout.scale)};
}
