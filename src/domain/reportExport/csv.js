import Papa from 'papaparse';
import {CSV_HEADINGS, FORMULA_PATTERN, UNNAMED_TRACK} from '../csvFormat';
import {padNumber} from '../formats';
import {formatFrameRate} from '../frameRates';

const formatFlag = isSet => (isSet ? 'Yes' : '');

// Always with hours: a spreadsheet reads `1:42` as hours and minutes.
function formatLength(durationSeconds) {
  const seconds = Math.round(durationSeconds);
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map(value => padNumber(Math.floor(value), 2))
    .join(':');
}

function listFieldCells({project, day}, row) {
  const cells = {
    ...row,
    dayNumber: day.dayNumber,
    date: day.date,
    roll: day.roll,
    length:
      row.durationSeconds === null ? '' : formatLength(row.durationSeconds),
    frameRate: formatFrameRate(project.frameRate),
    circled: formatFlag(row.circled),
    falseStart: formatFlag(row.falseStart),
    wild: formatFlag(row.wild),
  };
  return Object.keys(CSV_HEADINGS).map(field =>
    String(cells[field] ?? '').trim(),
  );
}

/** A name column for each armed track, and two cast columns for each track that has cast in any take. */
function listTrackColumns(models) {
  const tracks = models.flatMap(({rows}) => rows.flatMap(row => row.tracks));
  const indexesWithCast = new Set(
    tracks
      .filter(track => track.character || track.castName)
      .map(track => track.index),
  );
  return [...new Set(models.flatMap(model => model.trackIndexes))]
    .sort((a, b) => a - b)
    .flatMap(index => {
      const createColumn = (suffix, getText) => ({
        index,
        heading: `Track ${index}${suffix}`,
        getText,
      });
      const nameColumn = createColumn(
        '',
        track => track.name.trim() || UNNAMED_TRACK,
      );
      return indexesWithCast.has(index)
        ? [
            nameColumn,
            createColumn(' Character', track => track.character),
            createColumn(' Cast', track => track.castName),
          ]
        : [nameColumn];
    });
}

function listTrackCells(trackColumns, row) {
  return trackColumns.map(({index, getText}) => {
    const track = row.tracks.find(candidate => candidate.index === index);
    return track ? getText(track) : '';
  });
}

/** Returns the CSV of `models`, one report model a day. Excel needs the BOM to read UTF-8. */
export function buildReportCsv(models) {
  const trackColumns = listTrackColumns(models);
  const headings = [
    ...Object.values(CSV_HEADINGS),
    ...trackColumns.map(column => column.heading),
  ];
  const rows = models.flatMap(model =>
    model.rows.map(row => [
      ...listFieldCells(model, row),
      ...listTrackCells(trackColumns, row),
    ]),
  );
  const text = Papa.unparse([headings, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet can be set to split at these too, which would start a new cell inside a note.
    quotes: cell => /[;\t]/.test(cell),
  });
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}
