export const LOAD_FAILURE = {
  readFailed: 'readFailed',
  timeout: 'timeout',
  invalidData: 'invalidData',
  migrationFailed: 'migrationFailed',
  newerVersion: 'newerVersion',
};

/** `failure` is a value of LOAD_FAILURE. */
export class LoadError extends Error {
  constructor(failure, message) {
    super(message);
    this.name = 'LoadError';
    this.failure = failure;
  }
}
