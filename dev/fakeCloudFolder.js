import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {addDays} from 'date-fns/addDays';
import {CloudError} from '../src/domain/delivery/cloudFailure';

/**
 * A CloudFolder for Node that copies files from the fake `fileSystem` into a new
 * temporary `directory`. While `failure` is a CLOUD_FAILURE, every call rejects with it.
 */
export function createFakeCloudFolder({fileSystem}) {
  const directory = mkdtempSync(join(tmpdir(), 'tailslate-cloud-'));

  function throwIfFailing() {
    if (cloudFolder.failure) {
      throw new CloudError(cloudFolder.failure);
    }
  }

  const cloudFolder = {
    async connect({serverUrl}) {
      throwIfFailing();
      return {serverUrl, accessToken: 'access', refreshToken: 'refresh'};
    },

    disconnect: async () => throwIfFailing(),

    async upload(path, file, {tokenStore, onProgress}) {
      throwIfFailing();
      const targetPath = join(directory, path);
      mkdirSync(dirname(targetPath), {recursive: true});
      writeFileSync(targetPath, fileSystem.getBytes(file.absolutePath));
      onProgress(1);
      return {
        path,
        link: `${tokenStore.getTokens().serverUrl}/${encodeURI(path)}`,
        linkExpiresAt: addDays(Date.now(), 30).toISOString(),
      };
    },

    // The rest is not the CloudFolder interface.
    directory,
    failure: null,
    deleteDirectory: () => rmSync(directory, {recursive: true}),
  };
  return cloudFolder;
}
