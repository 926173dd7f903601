/** Why a sign-in or an upload failed. */
export const CLOUD_FAILURE = {
  noConnection: 'noConnection',
  timeout: 'timeout',
  wrongCredentials: 'wrongCredentials',
  tooManyAttempts: 'tooManyAttempts',
  loginExpired: 'loginExpired',
  unknownServer: 'unknownServer',
  invalidPath: 'invalidPath',
  invalidFile: 'invalidFile',
  fileTooLarge: 'fileTooLarge',
  serverFull: 'serverFull',
  serverError: 'serverError',
};

const UPLOAD_MESSAGES = {
  noConnection: 'No connection',
  timeout: 'The server took too long to answer',
  loginExpired: 'Sign in again to finish the upload',
  unknownServer:
    'That isn’t your cloud server answering. Check the server address, and whether this Wi-Fi needs a login.',
  invalidPath: 'The server refused the target folder. Choose another one.',
  invalidFile: 'The server couldn’t read the PDF. Generate it again.',
  fileTooLarge: 'The report is too large for the server',
  serverFull: 'The cloud folder is full',
  serverError: 'The server has a problem. Try again in a moment.',
};

const SIGN_IN_MESSAGES = {
  ...UPLOAD_MESSAGES,
  noConnection: 'Server not reachable. Check the address and your connection.',
  wrongCredentials: 'Wrong mail address or password.',
  tooManyAttempts: 'Too many wrong passwords. Try again in 15 minutes.',
  loginExpired: 'The server refused the sign-in. Check its address.',
};

/** The rejection of every CloudFolder method. `failure` is a CLOUD_FAILURE. */
export class CloudError extends Error {
  constructor(failure, options) {
    super(`The cloud request failed with ${failure}`, options);
    this.failure = failure;
  }
}

export const getUploadFailureMessage = failure => UPLOAD_MESSAGES[failure];

export const getSignInFailureMessage = failure => SIGN_IN_MESSAGES[failure];
