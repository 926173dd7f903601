import {MAX_IMPORT_CSV_BYTES} from '../../constants/limits';
import {formatNumber, joinDetails} from '../formats';
import {MAX_CSV_ROW_COUNT, parseSoundReportCsv} from './csv';
import {FILE_ERROR, RecorderFileError} from './RecorderFileError';
import {getRecordingError} from './recording';
import {readWavMetadata} from './wav';

const CSV_NAME_PATTERN = /\.(?:csv|tsv|txt)$/i;

function describeFileError({code, rowNumber}) {
  switch (code) {
    case FILE_ERROR.damaged:
      return 'The file is damaged or cut short.';
    case FILE_ERROR.invalidQuotes:
      return `A quotation mark in row ${rowNumber} isn’t closed. Fix it and save the report again.`;
    case FILE_ERROR.noHeader:
      return 'It has no Scene and Take columns.';
    case FILE_ERROR.noMetadata:
      return 'It has no metadata: no scene, take or timecode.';
    case FILE_ERROR.noRows:
      return 'The report lists no takes.';
    case FILE_ERROR.notUtf8:
      return 'Its text isn’t UTF-8, so names would be garbled. Save it again as UTF-8.';
    case FILE_ERROR.notWav:
      return 'It isn’t a WAV file or a CSV report.';
    case FILE_ERROR.tooLarge:
      return `One import takes up to ${MAX_IMPORT_CSV_BYTES / 2 ** 20} MB of CSV.`;
    case FILE_ERROR.tooManyRows:
      return `It has over ${formatNumber(MAX_CSV_ROW_COUNT)} rows. Split it into smaller reports.`;
    default:
      return 'It couldn’t be read. Check that the card or drive is still connected.';
  }
}

async function readWavEntries(file, frameRate) {
  const recording = await readWavMetadata(file, frameRate);
  return [{name: file.name, recording: {...recording, fileName: file.name}}];
}

/** Returns a reader whose files share MAX_IMPORT_CSV_BYTES. */
function createCsvReader() {
  let remainingByteCount = MAX_IMPORT_CSV_BYTES;

  return async function readCsvEntries(file, frameRate) {
    if (file.fileSize > remainingByteCount) {
      throw new RecorderFileError(
        FILE_ERROR.tooLarge,
        `fileSize must be at most ${remainingByteCount}, received ${file.fileSize}`,
      );
    }
    remainingByteCount -= file.fileSize;
    const bytes = await file.readBytes(0, file.fileSize);
    return parseSoundReportCsv(bytes, frameRate).map(row => ({
      ...row,
      name: joinDetails(
        row.recording.fileName || file.name,
        `row ${row.rowNumber}`,
      ),
    }));
  };
}

/** Resolves `{name, recording, error}` for each take in `file`, or one entry for a file that fails. */
async function readEntries(file, frameRate, readCsvEntries) {
  const {name, fileSize} = file;
  if (fileSize === null) {
    return [
      {
        name,
        error: 'It can’t be read where it is. Copy it to this device first.',
      },
    ];
  }
  try {
    return CSV_NAME_PATTERN.test(name)
      ? await readCsvEntries(file, frameRate)
      : await readWavEntries(file, frameRate);
  } catch (error) {
    return [{name, error: describeFileError(error)}];
  }
}

/**
 * Reads `files`, each `{name, fileSize, readBytes}`, for a project at `frameRate`.
 * Resolves `{recordings, skippedFiles}`; a skipped file or CSV row is `{name, reason}`.
 * Calls `onProgress(readFileCount)` after each file, and stops when `signal` is aborted.
 */
export async function readRecorderFiles(
  files,
  {frameRate, signal, onProgress},
) {
  const readCsvEntries = createCsvReader();
  const recordings = [];
  const skippedFiles = [];

  for (const [fileIndex, file] of files.entries()) {
    if (signal?.aborted) {
      break;
    }
    const entries = await readEntries(file, frameRate, readCsvEntries);
    for (const {name, recording, error} of entries) {
      const reason = error ?? getRecordingError(recording, frameRate);
      if (reason) {
        skippedFiles.push({name, reason});
      } else {
        recordings.push(recording);
      }
    }
    onProgress?.(fileIndex + 1);
  }
  return {recordings, skippedFiles};
}
