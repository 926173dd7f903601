import {utf8toString} from '@exodus/bytes/utf8.js';
import {FILE_ERROR, RecorderFileError} from './RecorderFileError';

export function decodeUtf8(bytes) {
  try {
    return utf8toString(bytes);
  } catch (cause) {
    throw new RecorderFileError(FILE_ERROR.notUtf8, 'bytes must be UTF-8', {
      cause,
    });
  }
}

/** Recorders leave stale bytes after the NUL that ends a text. */
export function truncateAtNul(bytes) {
  const nulIndex = bytes.indexOf(0);
  return nulIndex === -1 ? bytes : bytes.subarray(0, nulIndex);
}
