import {createId} from '../../src/domain/records';
import {
  convertFileUriToPath,
  convertPathToFileUri,
} from '../../src/services/fileUri';

const TYPES = {
  android: {
    allFiles: '*/*',
    audio: 'audio/*',
    csv: ['text/csv', 'text/comma-separated-values'],
    pdf: 'application/pdf',
  },
  ios: {
    allFiles: 'public.item',
    audio: 'public.audio',
    csv: 'public.comma-separated-values-text',
    pdf: 'com.adobe.pdf',
  },
};

const errorCodes = {
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  OPERATION_CANCELED: 'OPERATION_CANCELED',
};

/**
 * @react-native-documents/picker over a fake file system. A picked file is in
 * `fileSystem.files`: under its decoded path on iOS, and its `content://` URI on Android.
 */
export function createFakePickerLibrary({fileSystem, platform = 'ios'}) {
  const isIos = platform === 'ios';
  let isOpen = false;

  // On iOS a rejection is not an instance of Error.
  const createRejection = code =>
    isIos ? {code, message: code} : Object.assign(new Error(code), {code});

  function exposeFile({name, bytes, size = bytes.length}, mode) {
    if (!isIos) {
      const uri = `content://documents/document/primary%3A${createId()}`;
      fileSystem.files.set(uri, bytes);
      return {uri, name, size};
    }
    const directory =
      mode === 'open'
        ? '/external'
        : `${fileSystem.TemporaryDirectoryPath}/Inbox`;
    const path = `${directory}/${createId()}/${name}`;
    const uri = convertPathToFileUri(path);
    fileSystem.files.set(path, bytes);
    if (mode === 'open') {
      library.accessedUris.add(uri);
    }
    return {uri, name, size};
  }

  async function copyFile(uri, destinationPath) {
    if (isIos) {
      await fileSystem.moveFile(convertFileUriToPath(uri), destinationPath);
      return;
    }
    await fileSystem.copyFile(uri, destinationPath);
    if (fileSystem.getBytes(destinationPath).length === 0) {
      throw new Error('No data was copied to the destination file');
    }
  }

  const library = {
    types: TYPES[platform],
    errorCodes,
    isErrorWithCode: error => error?.code !== undefined,

    async pick({mode = 'import', ...options} = {}) {
      if (isOpen) {
        throw createRejection(errorCodes.IN_PROGRESS);
      }
      isOpen = true;
      const files = await library.selectFiles(options).finally(() => {
        isOpen = false;
      });
      if (files.length === 0) {
        throw createRejection(errorCodes.OPERATION_CANCELED);
      }
      return files.map(file => exposeFile(file, mode));
    },

    async keepLocalCopy({files}) {
      const directory = `${fileSystem.CachesDirectoryPath}/${createId()}`;
      await fileSystem.mkdir(directory);
      return Promise.all(
        files.map(async ({uri: sourceUri, fileName}) => {
          const path = `${directory}/${fileName}`;
          try {
            await copyFile(sourceUri, path);
            const localUri = convertPathToFileUri(path);
            return {status: 'success', sourceUri, localUri};
          } catch (error) {
            return {status: 'error', sourceUri, copyError: error.message};
          }
        }),
      );
    },

    async releaseSecureAccess(uris) {
      uris.forEach(uri => library.accessedUris.delete(uri));
    },

    // The rest is not the library's API.
    /** The user's selection, `[{name, bytes, size?}]`. An empty list cancels. */
    selectedFiles: [],
    /** Receives the options of `pick`. The preview replaces it by a file input. */
    selectFiles: async () => library.selectedFiles,
    /** The URIs whose iOS security scope is still held. */
    accessedUris: new Set(),
  };
  return library;
}
