import {getDistinctTracks, measureColumns} from './columns';
import {RULE_WIDTH, TABLE_SCALES} from './metrics';
import {fitWidths, shrinkWidths, sumValues} from './widths';

const MIN_TRACK_EMS = 3.8;
const MIN_NOTE_EMS = 16;

const sumWidths = (columns, key = 'width') =>
  sumValues(columns.map(column => column[key]));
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

/** Negative when the columns are wider than the table. */
function getRemainingWidth(layout) {
  const columns = listColumns(layout);
  return (
    layout.tableWidth -
    sumWidths(columns) -
    columns.length * getCellInset(layout.scale)
  );
}

/** Shares `availableWidth` so that words stay whole first, and lines second. */
function getTrackWidths(columns, availableWidth) {
  const wordsWidth = sumWidths(columns, 'wordWidth');
  if (wordsWidth <= availableWidth) {
    const extraWidths = fitWidths(
      columns.map(({width, wordWidth}) => width - wordWidth),
      availableWidth - wordsWidth,
    );
    return columns.map(({wordWidth}, index) => wordWidth + extraWidths[index]);
  }
  const headsWidth = sumWidths(columns, 'headWidth');
  const ratio = (availableWidth - headsWidth) / (wordsWidth - headsWidth);
  return columns.map(
    ({headWidth, wordWidth}) =>
      headWidth + Math.floor((wordWidth - headWidth) * ratio),
  );
}

/** Makes the columns fill the table. The text columns shrink only after the tracks. */
function fitColumns(layout) {
  const {textColumns, trackColumns, scale} = layout;
  const sharedWidth =
    sumWidths(textColumns) +
    sumWidths(trackColumns) +
    getRemainingWidth(layout);
  const minTracksWidth =
    trackColumns.length * Math.floor(MIN_TRACK_EMS * scale.fontSize);
  const textWidths = shrinkWidths(
    textColumns.map(column => column.width),
    sharedWidth - minTracksWidth,
  );
  const trackWidths = getTrackWidths(
    trackColumns,
    sharedWidth - sumValues(textWidths),
  );
  return {
    ...layout,
    textColumns: setWidths(textColumns, textWidths),
    trackColumns: setWidths(trackColumns, trackWidths),
  };
}

/**
 * Chooses the largest scale that leaves width for a note column. When none does,
 * `noteColumn` is null, notes print below their takes, and tracks get the width.
 */
export function computeTableLayout(model, tableWidth) {
  const distinctTracks = getDistinctTracks(model.rows);
  const layouts = [];
  for (const scale of TABLE_SCALES) {
    const layout = {
      tableWidth,
      scale,
      noteColumn: null,
      ...measureColumns(model, distinctTracks, scale),
    };
    const noteWidth = getRemainingWidth(layout) - getCellInset(scale);
    if (noteWidth >= MIN_NOTE_EMS * scale.fontSize) {
      return {...layout, noteColumn: {head: 'NOTES', width: noteWidth}};
    }
    layouts.push(layout);
  }
  return fitColumns(
    layouts.find(layout => getRemainingWidth(layout) >= 0) ?? layouts.at(-1),
  );
}
