import {Buffer} from 'buffer';

function createError(code, message) {
  return Object.assign(new Error(`${code}: ${message}`), {code});
}

const getParentDirectory = path => path.slice(0, path.lastIndexOf('/'));

/**
 * An in-memory @dr.pogodin/react-native-fs. `files` maps absolute paths to bytes;
 * `onChange(path, bytes)` reports each write, and each deletion with undefined bytes.
 */
export function createFakeFileSystem({
  platform = 'ios',
  documentDirectory = '/documents',
  files = new Map(),
  onChange = () => {},
} = {}) {
  const directories = new Set([documentDirectory, '/caches', '/tmp']);

  const listDescendants = directory =>
    [...files.keys(), ...directories].filter(path =>
      path.startsWith(`${directory}/`),
    );
  const isDirectory = path =>
    directories.has(path) || listDescendants(path).length > 0;

  function getStoredBytes(path) {
    if (!files.has(path)) {
      throw createError('ENOENT', `no such file, ${path}`);
    }
    return files.get(path);
  }

  const getBytes = path => Buffer.from(getStoredBytes(path));

  async function setBytes(path, bytes) {
    if (fileSystem.isDiskFull) {
      throw createError('ENOSPC', `no space left on device, ${path}`);
    }
    files.set(path, Uint8Array.from(bytes));
    await onChange(path, files.get(path));
  }

  async function writeInExistingDirectory(path, bytes) {
    if (!isDirectory(getParentDirectory(path))) {
      throw createError('ENOENT', `no parent directory, ${path}`);
    }
    await setBytes(path, bytes);
  }

  const fileSystem = {
    DocumentDirectoryPath: documentDirectory,
    CachesDirectoryPath: '/caches',
    TemporaryDirectoryPath: '/tmp',

    exists: async path => files.has(path) || isDirectory(path),

    async mkdir(path) {
      directories.add(path);
    },

    stat: async path => ({size: getBytes(path).length}),

    async read(path, length, requestedPosition, encoding) {
      const bytes = getStoredBytes(path);
      // Android converts the position to a 32-bit integer.
      const position =
        platform === 'android'
          ? Math.min(requestedPosition, 2 ** 31 - 1)
          : requestedPosition;
      if (platform === 'android' && position >= bytes.length) {
        throw createError(
          'RNFS',
          `position ${position} is at the end of ${path}`,
        );
      }
      const end =
        platform === 'ios' && length === 0 ? bytes.length : position + length;
      return Buffer.from(bytes.subarray(position, end)).toString(encoding);
    },

    async readDir(directory) {
      const names = listDescendants(directory).map(
        path => path.slice(directory.length + 1).split('/')[0],
      );
      return [...new Set(names)].map(name => ({
        name,
        isDirectory: () => !files.has(`${directory}/${name}`),
      }));
    },

    writeFile: (path, content, encoding) =>
      writeInExistingDirectory(path, Buffer.from(content, encoding)),

    async copyFile(sourcePath, destinationPath) {
      if (platform === 'ios' && files.has(destinationPath)) {
        throw createError(
          'NSCocoaErrorDomain:516',
          `file exists, ${destinationPath}`,
        );
      }
      await writeInExistingDirectory(destinationPath, getBytes(sourcePath));
    },

    async moveFile(sourcePath, destinationPath) {
      await fileSystem.copyFile(sourcePath, destinationPath);
      await fileSystem.unlink(sourcePath);
    },

    async unlink(path) {
      if (!files.has(path) && !isDirectory(path)) {
        throw createError(
          platform === 'ios' ? 'ENOENT' : 'RNFS',
          `no such file, ${path}`,
        );
      }
      for (const removedPath of [path, ...listDescendants(path)]) {
        directories.delete(removedPath);
        if (files.delete(removedPath)) {
          await onChange(removedPath, undefined);
        }
      }
    },

    // The rest is not the library's API: tests and other fakes use it.
    isDiskFull: false,
    files,
    getBytes,
    setBytes,
  };
  return fileSystem;
}
