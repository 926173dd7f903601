import {Buffer} from 'buffer';

function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * The app's files, over the API of @dr.pogodin/react-native-fs.
 * Each `filePath` is relative to the documents directory, which iOS can move.
 */
export function createFileStorage(fileSystem) {
  const getAbsolutePath = filePath =>
    `${fileSystem.DocumentDirectoryPath}/${filePath}`;

  // unlink rejects for a missing path, with a different code on each platform.
  async function unlinkIfPresent(absolutePath) {
    if (await fileSystem.exists(absolutePath)) {
      await fileSystem.unlink(absolutePath);
    }
  }

  // iOS rejects moveFile and copyFile when the destination exists.
  async function prepareDestination(absolutePath) {
    await fileSystem.mkdir(getParentDirectory(absolutePath));
    await unlinkIfPresent(absolutePath);
    return absolutePath;
  }

  const exportDirectory = `${fileSystem.CachesDirectoryPath}/exports`;

  const prepareExport = fileName =>
    prepareDestination(`${exportDirectory}/${fileName}`);

  const createdFilePaths = [];

  function prepareFile(filePath) {
    createdFilePaths.push(filePath);
    return prepareDestination(getAbsolutePath(filePath));
  }

  async function listEntries(directoryPath) {
    if (!(await fileSystem.exists(getAbsolutePath(directoryPath)))) {
      return [];
    }
    const entries = await fileSystem.readDir(getAbsolutePath(directoryPath));
    return entries.map(entry => ({
      path: `${directoryPath}/${entry.name}`,
      isDirectory: entry.isDirectory(),
    }));
  }

  async function listFilesRecursively(directoryPath) {
    const entries = await listEntries(directoryPath);
    const filePaths = await Promise.all(
      entries.map(({path, isDirectory}) =>
        isDirectory ? listFilesRecursively(path) : path,
      ),
    );
    return filePaths.flat();
  }

  return {
    getAbsolutePath,

    hasFile: filePath => fileSystem.exists(getAbsolutePath(filePath)),

    /** Resolves the size in bytes. */
    async getFileSize(filePath) {
      return (await fileSystem.stat(getAbsolutePath(filePath))).size;
    },

    /** Resolves a Buffer with the first `byteCount` bytes of a non-empty file. */
    async readFileHeader(filePath, byteCount) {
      const base64 = await fileSystem.read(
        getAbsolutePath(filePath),
        byteCount,
        0,
        'base64',
      );
      return Buffer.from(base64, 'base64');
    },

    /** Creates the parent directory, and resolves the absolute path for a library to write. */
    prepareFile,

    /** Moves the file at the absolute `sourcePath` into the documents directory. */
    async importFile(sourcePath, filePath) {
      await fileSystem.moveFile(sourcePath, await prepareFile(filePath));
    },

    /** Deletes a file, or a directory recursively. A missing path is not an error. */
    deletePath: path => unlinkIfPresent(getAbsolutePath(path)),

    /** Resolves the relative paths of all files below `directoryPath`, except those created during the call. */
    async listFiles(directoryPath) {
      const createdFileCount = createdFilePaths.length;
      const filePaths = await listFilesRecursively(directoryPath);
      const newFilePaths = createdFilePaths.slice(createdFileCount);
      return filePaths.filter(filePath => !newFilePaths.includes(filePath));
    },

    /** Resolves the relative paths of the direct subdirectories of `directoryPath`. */
    async listDirectories(directoryPath) {
      const entries = await listEntries(directoryPath);
      return entries.filter(entry => entry.isDirectory).map(({path}) => path);
    },

    /** Copies a file into the cache, the only directory that Android shares from. Resolves the absolute path. */
    async exportFile(filePath, fileName) {
      const exportPath = await prepareExport(fileName);
      await fileSystem.copyFile(getAbsolutePath(filePath), exportPath);
      return exportPath;
    },

    /** Writes UTF-8 text into the cache. Resolves the absolute path. */
    async exportText(text, fileName) {
      const exportPath = await prepareExport(fileName);
      await fileSystem.writeFile(exportPath, text, 'utf8');
      return exportPath;
    },

    deleteExports: () => unlinkIfPresent(exportDirectory),
  };
}
