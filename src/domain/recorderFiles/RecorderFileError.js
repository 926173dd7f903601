export const FILE_ERROR = {
  damaged: 'damaged',
  invalidQuotes: 'invalidQuotes',
  noHeader: 'noHeader',
  noMetadata: 'noMetadata',
  noRows: 'noRows',
  notUtf8: 'notUtf8',
  notWav: 'notWav',
  tooLarge: 'tooLarge',
  tooManyRows: 'tooManyRows',
};

/** A fault in a file's content. `code` is a FILE_ERROR; `rowNumber` is set for a fault in a CSV row. */
export class RecorderFileError extends Error {
  constructor(code, message, {cause, rowNumber} = {}) {
    super(message, {cause});
    this.name = 'RecorderFileError';
    this.code = code;
    this.rowNumber = rowNumber;
  }
}

export function createDamagedError(message, cause) {
  return new RecorderFileError(FILE_ERROR.damaged, message, {cause});
}
