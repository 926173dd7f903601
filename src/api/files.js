import {getResponseBody, InvalidResponseError} from './client';

/**
 * @param {import('./client').ApiClient} client
 * @param {{path: string, file: object}} form `file` is a FormData file part.
 * @param {import('./client').RequestOptions & {
 *   accessToken: string,
 *   onProgress: (progress: number) => void,
 * }} options `progress` is between 0 and 1.
 * @returns {Promise<import('./schema').components['schemas']['UploadResponse']>}
 */
export async function postUpload(
  client,
  {path, file},
  {serverUrl, signal, accessToken, onProgress},
) {
  const formData = new FormData();
  formData.append('path', path);
  formData.append('file', file);
  const response = await client.post('/upload', formData, {
    baseURL: serverUrl,
    signal,
    headers: {Authorization: `Bearer ${accessToken}`},
    onUploadProgress: event => onProgress(event.progress ?? 0),
  });

  const body = getResponseBody(response, ['path', 'link', 'link_expires_at']);
  // The share sheet would attach the local file that a `file:` link names.
  if (!/^https?:\/\//.test(body.link)) {
    throw new InvalidResponseError(
      `link must be an HTTP URL, received ${body.link}`,
    );
  }
  return body;
}
