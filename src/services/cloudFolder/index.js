import {postLogin, postLogout, postRefresh} from '../../api/auth';
import {createApiClient} from '../../api/client';
import {postUpload} from '../../api/files';
import {CLOUD_FAILURE, CloudError} from '../../domain/delivery/cloudFailure';
import {runRequest} from './runRequest';

// A request with a token takes its address from here, so a token reaches only its issuer.
const createTokens = (serverUrl, body) => ({
  serverUrl,
  accessToken: body.access_token,
  refreshToken: body.refresh_token,
});

/**
 * The CloudFolder of the app's own server. `adapter` is an axios adapter, and
 * `createFilePart({absolutePath, mimeType})` returns a file part for FormData.
 */
export function createCloudFolder({adapter, createFilePart}) {
  const client = createApiClient(adapter);
  const pendingRefreshesByTokens = new Map();

  async function requestRefresh(tokens, tokenStore) {
    const {serverUrl, refreshToken} = tokens;
    try {
      const body = await runRequest(signal =>
        postRefresh(client, {refresh_token: refreshToken}, {serverUrl, signal}),
      );
      // The user can disconnect, or sign in elsewhere, during the request.
      if (tokenStore.getTokens() === tokens) {
        tokenStore.setTokens(createTokens(serverUrl, body));
      }
    } finally {
      pendingRefreshesByTokens.delete(tokens);
    }
  }

  /** Concurrent uploads share one refresh: the server revokes a login that reuses an old token. */
  async function refreshTokens(tokens, tokenStore) {
    const isCurrent = tokenStore.getTokens() === tokens;
    if (isCurrent && !pendingRefreshesByTokens.has(tokens)) {
      pendingRefreshesByTokens.set(tokens, requestRefresh(tokens, tokenStore));
    }
    await pendingRefreshesByTokens.get(tokens);
  }

  return {
    /** Resolves the tokens of a new login. */
    async connect({serverUrl, email, password}) {
      const body = await runRequest(signal =>
        postLogin(client, {email, password}, {serverUrl, signal}),
      );
      return createTokens(serverUrl, body);
    },

    /** Revokes the login on the server. */
    disconnect: ({serverUrl, refreshToken}) =>
      runRequest(signal =>
        postLogout(client, {refresh_token: refreshToken}, {serverUrl, signal}),
      ),

    /**
     * Stores `file`, which is `{absolutePath, mimeType}`, at `path`. Resolves
     * `{path, link, linkExpiresAt}`. `tokenStore` is `{getTokens, setTokens}`.
     * Status 401 causes one refresh and one repeat, within the same timeout.
     */
    upload(path, file, {tokenStore, onProgress}) {
      async function sendFile(tokens, signal) {
        if (!tokens) {
          throw new CloudError(CLOUD_FAILURE.loginExpired);
        }
        const {serverUrl, accessToken} = tokens;
        const body = await postUpload(
          client,
          {path, file: createFilePart(file)},
          {serverUrl, accessToken, signal, onProgress},
        );
        return {
          path: body.path,
          link: body.link,
          linkExpiresAt: body.link_expires_at,
        };
      }

      return runRequest(async signal => {
        const tokens = tokenStore.getTokens();
        try {
          return await sendFile(tokens, signal);
        } catch (error) {
          if (error.response?.status !== 401) {
            throw error;
          }
          await refreshTokens(tokens, tokenStore);
          return sendFile(tokenStore.getTokens(), signal);
        }
      });
    },
  };
}
