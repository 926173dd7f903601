import axios from 'axios';

/**
 * @typedef {import('axios').AxiosInstance} ApiClient
 * @typedef {{serverUrl: string, signal: AbortSignal}} RequestOptions
 */

/**
 * Creates the app's one axios instance. It has no default address or token, so
 * each request names both together. It has no default Content-Type either: with
 * one, React Native does not send a form.
 *
 * @param {import('axios').AxiosAdapter | 'xhr'} adapter
 * @returns {ApiClient}
 */
export function createApiClient(adapter) {
  return axios.create({adapter});
}

export class InvalidResponseError extends Error {}

/**
 * Returns the response body, or throws unless each of `fieldNames` is a string
 * in it. A captive portal answers any request with status 200 and its own page.
 *
 * @param {import('axios').AxiosResponse} response
 * @param {string[]} fieldNames
 */
export function getResponseBody(response, fieldNames) {
  const missingName = fieldNames.find(
    name => typeof response.data?.[name] !== 'string',
  );
  if (missingName) {
    throw new InvalidResponseError(
      `The response of ${response.config.url} has no string field ${missingName}`,
    );
  }
  return response.data;
}
