import {getResponseBody} from './client';

/**
 * @typedef {import('./client').ApiClient} ApiClient
 * @typedef {import('./client').RequestOptions} RequestOptions
 * @typedef {import('./schema').components['schemas']} Schemas
 */

const TOKEN_FIELD_NAMES = ['access_token', 'refresh_token'];

/**
 * @param {ApiClient} client
 * @param {Schemas['LoginRequest']} body
 * @param {RequestOptions} options
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export async function postLogin(client, body, {serverUrl, signal}) {
  const config = {baseURL: serverUrl, signal};
  const response = await client.post('/auth/login', body, config);
  return getResponseBody(response, TOKEN_FIELD_NAMES);
}

/**
 * @param {ApiClient} client
 * @param {Schemas['RefreshTokenRequest']} body
 * @param {RequestOptions} options
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export async function postRefresh(client, body, {serverUrl, signal}) {
  const config = {baseURL: serverUrl, signal};
  const response = await client.post('/auth/refresh', body, config);
  return getResponseBody(response, TOKEN_FIELD_NAMES);
}

/**
 * @param {ApiClient} client
 * @param {Schemas['RefreshTokenRequest']} body
 * @param {RequestOptions} options
 * @returns {Promise<void>}
 */
export async function postLogout(client, body, {serverUrl, signal}) {
  await client.post('/auth/logout', body, {baseURL: serverUrl, signal});
}
