import Papa from 'papaparse';
import {isHeaderRow, normalizeHeading, parseHeader} from './csvHeader';
import {parseRow} from './csvRow';
import {parseFrameRate} from './fieldValues';
import {FILE_ERROR, RecorderFileError} from './RecorderFileError';
import {decodeUtf8} from './text';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 100;
// Bounds memory: a file within the size limit can still hold millions of tiny rows.
export const MAX_CSV_ROW_COUNT = 100_000;

function parseRows(text) {
  const parseText = options => Papa.parse(text, {newline: '\n', ...options});
  // Papa's own detection counts cells, which title rows and short rows mislead.
  const delimiter = DELIMITERS.find(candidate =>
    parseText({delimiter: candidate, preview: MAX_HEADER_ROW_NUMBER}).data.some(
      isHeaderRow,
    ),
  );
  if (!delimiter) {
    throw new RecorderFileError(
      FILE_ERROR.noHeader,
      `expected Scene and Take headings in the first ${MAX_HEADER_ROW_NUMBER} rows`,
    );
  }
  const {data, errors} = parseText({delimiter, preview: MAX_CSV_ROW_COUNT + 1});
  if (data.length > MAX_CSV_ROW_COUNT) {
    throw new RecorderFileError(
      FILE_ERROR.tooManyRows,
      `rowCount exceeds ${MAX_CSV_ROW_COUNT}`,
    );
  }
  // An unbalanced quote merges the following rows into one cell.
  if (errors.length > 0) {
    const rowNumber = errors[0].row + 1;
    throw new RecorderFileError(
      FILE_ERROR.invalidQuotes,
      `row ${rowNumber}: ${errors[0].message}`,
      {rowNumber},
    );
  }
  return data;
}

/** Finds the value after a `Frame Rate:` cell. */
function findTitleFrameRate(titleRows) {
  const cells = titleRows.flat();
  const keyIndex = cells.map(normalizeHeading).indexOf('framerate');
  return keyIndex === -1 ? null : parseFrameRate(cells[keyIndex + 1] ?? '');
}

/**
 * Returns `{rowNumber, recording, error}` for each data row of a sound report.
 * `defaultFrameRate` applies where the report states none.
 * Throws RecorderFileError for a fault in the file as a whole.
 */
export function parseSoundReportCsv(bytes, defaultFrameRate) {
  const rows = parseRows(decodeUtf8(bytes).replace(/\r\n?/g, '\n'));
  const headerIndex = rows.findIndex(isHeaderRow);
  const frameRate =
    findTitleFrameRate(rows.slice(0, headerIndex)) ?? defaultFrameRate;

  const results = [];
  let header = null;
  rows.forEach((cells, rowIndex) => {
    // Concatenated reports each have their own header.
    if (isHeaderRow(cells)) {
      header = parseHeader(cells);
    } else if (header && cells.some(cell => cell.trim() !== '')) {
      results.push({
        rowNumber: rowIndex + 1,
        ...parseRow(cells, header, frameRate),
      });
    }
  });
  if (results.length === 0) {
    throw new RecorderFileError(
      FILE_ERROR.noRows,
      `expected a data row after row ${headerIndex + 1}`,
    );
  }
  return results;
}
