import {InvalidResponseError} from '../../api/client';
import {CLOUD_FAILURE, CloudError} from '../../domain/delivery/cloudFailure';
import {rejectAfterTimeout} from '../timeouts';

const REQUEST_TIMEOUT_MS = 30_000;

/** @type {Partial<Record<import('../../api/schema').components['schemas']['ErrorCode'], string>>} */
const FAILURES_BY_CODE = {
  invalid_credentials: CLOUD_FAILURE.wrongCredentials,
  too_many_attempts: CLOUD_FAILURE.tooManyAttempts,
  invalid_path: CLOUD_FAILURE.invalidPath,
  path_conflict: CLOUD_FAILURE.invalidPath,
  not_a_pdf: CLOUD_FAILURE.invalidFile,
  storage_full: CLOUD_FAILURE.serverFull,
  invalid_request: CLOUD_FAILURE.serverError,
};

// For a response without one of those codes, such as that of a reverse proxy.
const FAILURES_BY_STATUS = {
  401: CLOUD_FAILURE.loginExpired,
  413: CLOUD_FAILURE.fileTooLarge,
  429: CLOUD_FAILURE.serverError,
};

function getFailure(error) {
  if (error instanceof CloudError) {
    return error.failure;
  }
  if (error instanceof InvalidResponseError) {
    return CLOUD_FAILURE.unknownServer;
  }
  if (!error.response) {
    return CLOUD_FAILURE.noConnection;
  }
  const {data, status} = error.response;
  return (
    FAILURES_BY_CODE[data?.code] ??
    FAILURES_BY_STATUS[status] ??
    (status >= 500 ? CLOUD_FAILURE.serverError : CLOUD_FAILURE.unknownServer)
  );
}

/**
 * Resolves as `sendRequest(signal)` does, or rejects with a CloudError. The
 * `timeout` option of axios is not used, because on iOS it limits only inactivity.
 */
export async function runRequest(sendRequest) {
  const controller = new AbortController();
  const timeoutError = new CloudError(CLOUD_FAILURE.timeout);
  try {
    return await rejectAfterTimeout(
      sendRequest(controller.signal),
      REQUEST_TIMEOUT_MS,
      timeoutError,
    );
  } catch (error) {
    if (error === timeoutError) {
      controller.abort();
    }
    throw new CloudError(getFailure(error), {cause: error});
  }
}
