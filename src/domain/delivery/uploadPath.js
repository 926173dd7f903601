import {Buffer} from 'buffer';
import {getReportFileName, toSafeFileName} from '../report/fileName';

// With the longest project name, these keep a path within the server's limits.
const MAX_DIRECTORY_BYTES = 255;
const MAX_DIRECTORY_DEPTH = 10;
const PROJECT_CODE_LENGTH = 6;
// Rejected by the server, or by Windows when a production syncs the directory.
const RESERVED_CHARACTERS = /[:*?"<>|\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u;

function splitDirectory(directory) {
  return directory
    .normalize('NFC')
    .split(/[/\\]/)
    .map(segment => segment.trim())
    .filter(Boolean);
}

/** Returns the message for the user, or null. An empty `directory` is the account's root. */
export function getTargetDirectoryError(directory) {
  const segments = splitDirectory(directory);
  if (RESERVED_CHARACTERS.test(directory)) {
    return 'Folder names can’t contain : * ? " < > or |.';
  }
  if (segments.some(segment => /^\.+$/.test(segment))) {
    return 'A folder name needs more than dots.';
  }
  if (segments.length > MAX_DIRECTORY_DEPTH) {
    return `Use at most ${MAX_DIRECTORY_DEPTH} folders inside each other.`;
  }
  return Buffer.byteLength(segments.join('/')) > MAX_DIRECTORY_BYTES
    ? 'That’s too long. Use shorter folder names.'
    : null;
}

/**
 * `Sound Reports/Night Run (3F2A9C)/Night Run - Day 12 - 2027-01-09 - Sound Report.pdf`.
 * The code is the end of the project's id. It separates projects of the same
 * name, including deleted ones and those on other devices of the account.
 */
export function getUploadPath({directory, project, day}) {
  const projectCode = project.id.slice(-PROJECT_CODE_LENGTH).toUpperCase();
  return [
    ...splitDirectory(directory),
    `${toSafeFileName(project.name)} (${projectCode})`,
    getReportFileName({project, day}, 'pdf'),
  ].join('/');
}
