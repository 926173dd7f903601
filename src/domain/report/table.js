import escapeHtml from 'escape-html';
import {formatDuration} from '../formats';
import {getTakeMarks, getTrackKey, getTrackText} from './cellText';
import {renderLines} from './markup';
import {RING_SIZE} from './metrics';
import {getCellInset, listColumns} from './tableLayout';
import {measureText, wrapText} from './textLayout';
import {sumValues} from './widths';

// Vertical space around a row's lines, its rule included.
const ROW_PADDING = 4;
const NOTE_ROW_PADDING = 3;
// A longer note takes less height across the table than in its column.
const MAX_NOTE_COLUMN_LINES = 4;
const NOTE_LABEL_COLUMN_COUNT = 2;
const CONTINUED_LABEL = '<small>continued</small>';
const EMPTY_CELL = {lines: [], secondaryLines: []};

function createTextCell(text, font, width) {
  return {lines: wrapText(text, font, width), secondaryLines: []};
}

function createTrackCell(track, font, width, scale) {
  const {title, stackedTitle, subtitle} = getTrackText(track);
  const fitsOneLine = measureText(title, font) <= width;
  return {
    lines: wrapText(fitsOneLine ? title : stackedTitle, font, width),
    secondaryLines: wrapText(subtitle, {size: scale.secondaryFontSize}, width),
  };
}

const countLines = cell => cell.lines.length + cell.secondaryLines.length;

/** Returns the part of `lines` within `range`, given the index of their first line. */
function sliceLines(lines, {start, end}, offset) {
  return lines.slice(Math.max(start - offset, 0), Math.max(end - offset, 0));
}

function renderCellContent({lines, secondaryLines}, range) {
  const html = renderLines(sliceLines(lines, range, 0));
  const secondaryHtml = renderLines(
    sliceLines(secondaryLines, range, lines.length),
  );
  return secondaryHtml ? `${html}<p>${secondaryHtml}</p>` : html;
}

function renderCell(cell, range, isChanged) {
  const tag = isChanged ? '<td class="changed">' : '<td>';
  return `${tag}${renderCellContent(cell, range)}</td>`;
}

function renderNumberCells(row) {
  const marks = getTakeMarks(row);
  const marksHtml = marks && ` <small>${marks}</small>`;
  const length =
    row.durationSeconds === null ? '' : formatDuration(row.durationSeconds);
  return (
    `<td><span class="number">${escapeHtml(row.take)}</span>${marksHtml}</td>` +
    `<td>${escapeHtml(row.startTc)}</td><td>${length}</td>`
  );
}

function renderRow(row, layoutClassNames, height, cellsHtml) {
  const classNames = [
    ...layoutClassNames,
    row.circled && 'circled',
    row.falseStart && 'false-start',
  ];
  return `<tr class="${classNames.filter(Boolean).join(' ')}" style="height:${height}px">${cellsHtml}</tr>`;
}

/** Returns the note as a cell of the note column, or as lines below the take. */
function layOutNote(note, font, {noteColumn, textColumns, tableWidth, scale}) {
  const noteCell = noteColumn && createTextCell(note, font, noteColumn.width);
  if (noteCell && countLines(noteCell) <= MAX_NOTE_COLUMN_LINES) {
    return {noteCell, noteLines: []};
  }
  const labelWidth = sumValues(
    textColumns
      .slice(0, NOTE_LABEL_COLUMN_COUNT)
      .map(({width}) => width + getCellInset(scale)),
  );
  const noteWidth = tableWidth - labelWidth - getCellInset(scale);
  return {noteCell: EMPTY_CELL, noteLines: wrapText(note, font, noteWidth)};
}

function createTakeBlock(row, layout, getTrackCell) {
  const {scale, textColumns, trackColumns, noteColumn} = layout;
  const {lineHeight} = scale;
  const font = {size: scale.fontSize, isBold: row.circled};
  const textCells = textColumns.map(({field, width}) =>
    createTextCell(row[field], font, width),
  );
  const tracks = trackColumns.map(({index}) =>
    row.tracks.find(track => track.index === index),
  );
  const trackCells = tracks.map((track, position) =>
    track
      ? getTrackCell(track, font, trackColumns[position].width)
      : EMPTY_CELL,
  );
  const {noteCell, noteLines} = layOutNote(row.note, font, layout);
  const cellLineCount = Math.max(
    1,
    ...[...textCells, ...trackCells, noteCell].map(countLines),
  );
  const takeRowPadding =
    ROW_PADDING + Math.max(RING_SIZE - cellLineCount * lineHeight, 0);
  const hasWrappedTracks = trackCells.some(cell => countLines(cell) > 2);

  function renderTakeRow(range) {
    const lineCount = Math.min(range.end, cellLineCount) - range.start;
    const cells = [
      ...textCells.map(cell => renderCell(cell, range)),
      range.start === 0
        ? renderNumberCells(row)
        : `<td></td><td>${CONTINUED_LABEL}</td><td></td>`,
      ...trackCells.map((cell, position) =>
        renderCell(cell, range, tracks[position]?.isChanged),
      ),
      noteColumn ? renderCell(noteCell, range) : '',
    ];
    const classNames = [
      'take',
      range.end > cellLineCount && 'above-note',
      hasWrappedTracks && 'wrapped-tracks',
    ];
    return renderRow(
      row,
      classNames,
      lineCount * lineHeight + takeRowPadding,
      cells.join(''),
    );
  }

  function renderNoteRow(range) {
    const lines = sliceLines(noteLines, range, cellLineCount);
    const label =
      range.start < cellLineCount ? '<small>Note</small>' : CONTINUED_LABEL;
    const columnCount = listColumns(layout).length - NOTE_LABEL_COLUMN_COUNT;
    return renderRow(
      row,
      ['note'],
      lines.length * lineHeight + NOTE_ROW_PADDING,
      `<td colspan="${NOTE_LABEL_COLUMN_COUNT}">${label}</td><td colspan="${columnCount}">${renderLines(lines)}</td>`,
    );
  }

  return {
    section: 'table',
    lineCount: cellLineCount + noteLines.length,
    lineHeight,
    padding: takeRowPadding + (noteLines.length > 0 ? NOTE_ROW_PADDING : 0),
    render: range =>
      (range.start < cellLineCount ? renderTakeRow(range) : '') +
      (range.end > cellLineCount ? renderNoteRow(range) : ''),
  };
}

/** Returns one block a take, for `paginateBlocks`. */
export function createTakeBlocks(rows, layout) {
  // Most takes repeat the tracks of another, so each distinct cell is wrapped once.
  const trackCellsByKey = new Map();
  function getTrackCell(track, font, width) {
    const key = getTrackKey(track, font.isBold);
    if (!trackCellsByKey.has(key)) {
      trackCellsByKey.set(
        key,
        createTrackCell(track, font, width, layout.scale),
      );
    }
    return trackCellsByKey.get(key);
  }
  return rows.map(row => createTakeBlock(row, layout, getTrackCell));
}

/** The last column has no width, so that it takes what rounding leaves. */
export function renderTableHead(layout) {
  const columns = listColumns(layout);
  const cells = columns.map(({head, width}, index) =>
    index < columns.length - 1
      ? `<th style="width:${width + getCellInset(layout.scale)}px">${head}</th>`
      : `<th>${head}</th>`,
  );
  return `<thead><tr>${cells.join('')}</tr></thead>`;
}
