import {AxiosError, CanceledError} from 'axios';
import {addDays} from 'date-fns/addDays';
import devLogin from '../../dev/server/devLogin.json';

export const SERVER_URL = 'https://reports.example.com';

const LINK_LIFETIME_DAYS = 30;

const createErrorResponse = (status, code) => ({
  status,
  data: {code, message: code},
});

/**
 * The server's HTTP API in memory, behind the axios adapter `handleRequest`. It
 * answers only at SERVER_URL, and accepts the dev login. `files` maps paths to Blobs.
 */
export function createFakeCloudServer() {
  const accessTokens = new Set();
  const refreshTokens = new Set();
  const nextResponsesByUrl = new Map();
  const pausesByUrl = new Map();
  let tokenCount = 0;

  function issueTokens() {
    tokenCount += 1;
    const data = {
      access_token: `access-token-${tokenCount}`,
      refresh_token: `refresh-token-${tokenCount}`,
      token_type: 'bearer',
      expires_in: 900,
    };
    accessTokens.add(data.access_token);
    refreshTokens.add(data.refresh_token);
    return {status: 200, data};
  }

  const routes = {
    '/auth/login'({data}) {
      const {email, password} = JSON.parse(data);
      return email === devLogin.email && password === devLogin.password
        ? issueTokens()
        : createErrorResponse(401, 'invalid_credentials');
    },
    '/auth/refresh': ({data}) =>
      refreshTokens.delete(JSON.parse(data).refresh_token)
        ? issueTokens()
        : createErrorResponse(401, 'invalid_refresh_token'),
    '/auth/logout'({data}) {
      refreshTokens.delete(JSON.parse(data).refresh_token);
      return {status: 204, data: ''};
    },
    '/upload'({data, headers}) {
      if (!accessTokens.has(headers.Authorization.replace('Bearer ', ''))) {
        return createErrorResponse(401, 'invalid_access_token');
      }
      const path = data.get('path');
      server.files.set(path, data.get('file'));
      const expiresAt = addDays(Date.now(), LINK_LIFETIME_DAYS);
      return {
        status: 200,
        data: {
          path,
          size_bytes: data.get('file').size,
          link: `${SERVER_URL}/files/${server.files.size}`,
          link_expires_at: expiresAt.toISOString(),
        },
      };
    },
  };

  const server = {
    async handleRequest(config) {
      server.requests.push(config);
      if (!server.isReachable || config.baseURL !== SERVER_URL) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      config.onUploadProgress?.({progress: 0.5});
      await pausesByUrl.get(config.url);
      if (config.signal.aborted) {
        throw new CanceledError();
      }
      const response = {
        ...(nextResponsesByUrl.get(config.url)?.shift() ??
          routes[config.url](config)),
        config,
      };
      if (response.status >= 400) {
        const message = `Request failed with status code ${response.status}`;
        throw new AxiosError(message, undefined, config, null, response);
      }
      return response;
    },

    files: new Map(),
    requests: [],
    refreshTokens,
    isReachable: true,

    /** Each of `responses`, as `{status, data}`, answers one request for `url`. */
    setNextResponses(url, ...responses) {
      nextResponsesByUrl.set(url, responses);
    },

    /** Holds requests for `url`, an upload at half its progress, until the returned function is called. */
    pauseRequests(url) {
      let resumeRequests;
      pausesByUrl.set(url, new Promise(resolve => (resumeRequests = resolve)));
      return resumeRequests;
    },

    expireAccessTokens: () => accessTokens.clear(),

    expireLogins() {
      accessTokens.clear();
      refreshTokens.clear();
    },

    /** Returns the settings of a device that is signed in. */
    createSignedInSettings() {
      const {data} = issueTokens();
      return {
        serverAddress: SERVER_URL,
        cloudEmail: devLogin.email,
        cloudConnected: true,
        cloudTokens: {
          serverUrl: SERVER_URL,
          accessToken: data.access_token,
          refreshToken: data.refresh_token,
        },
      };
    },
  };
  return server;
}
