/* eslint-disable @react-native/no-deep-imports -- Globals on a phone; Jest's preset does not install them. */
import {Networking} from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {addListener: () => ({remove() {}}), sendRequest: jest.fn()},
}));

/** Resolves what React Native's own XMLHttpRequest and FormData pass to native code. */
async function captureUploadRequest() {
  jest.useFakeTimers();
  Object.assign(global, {
    FormData: NativeFormData,
    XMLHttpRequest: NativeXMLHttpRequest,
  });
  // axios looks for XMLHttpRequest when it loads.
  const {createNativeCloudFolder} = require('./cloudFolder');
  const tokens = {serverUrl: 'https://reports.example.com', accessToken: 'abc'};
  createNativeCloudFolder().upload(
    'Sound Reports/Ночь.pdf',
    {absolutePath: '/App Data/report.pdf', mimeType: 'application/pdf'},
    {tokenStore: {getTokens: () => tokens}, onProgress() {}},
  );
  await jest.advanceTimersByTimeAsync(0);
  const [method, , url, headers, formData] =
    Networking.sendRequest.mock.lastCall;
  return {method, url, headers, parts: formData.getParts()};
}

it('posts the path, and the file by its URI', async () => {
  expect(await captureUploadRequest()).toMatchObject({
    method: 'POST',
    url: 'https://reports.example.com/upload',
    headers: {authorization: 'Bearer abc'},
    parts: [
      {fieldName: 'path', string: 'Sound Reports/Ночь.pdf'},
      {
        fieldName: 'file',
        uri: 'file:///App%20Data/report.pdf',
        type: 'application/pdf',
      },
    ],
  });
});

it('leaves the Content-Type and its boundary to native code', async () => {
  const {headers} = await captureUploadRequest();
  expect(headers).not.toHaveProperty('content-type');
});
