import {MAX_DOCUMENT_BYTES} from '../../constants/limits';
import {convertFileUriToPath, isFileUri} from '../fileUri';
import {pickFiles} from './pickFiles';

// The picked name never becomes part of a path.
const LOCAL_COPY_NAME = 'picked-document.pdf';
const PDF_SIGNATURE = '%PDF-';
// PDF readers accept other bytes before the signature.
const SIGNATURE_SEARCH_BYTES = 1024;

/** `reason` is 'empty', 'tooLarge', 'notPdf' or 'copyFailed'. `fileName` can be null. */
class DocumentImportError extends Error {
  constructor(reason, fileName, options) {
    super(`Cannot import ${fileName}: ${reason}`, options);
    this.name = 'DocumentImportError';
    this.reason = reason;
    this.fileName = fileName;
  }
}

/** `size` is null when an Android document provider does not report it. */
function validateSize(size, fileName) {
  if (size === 0) {
    throw new DocumentImportError('empty', fileName);
  }
  if (size > MAX_DOCUMENT_BYTES) {
    throw new DocumentImportError('tooLarge', fileName);
  }
}

/** Imports PDFs, over the APIs of @react-native-documents/picker and @dr.pogodin/react-native-fs. */
export function createDocumentPicker({library, fileSystem, fileStorage}) {
  async function copyFile({uri, name}, filePath) {
    try {
      const [copy] = await library.keepLocalCopy({
        files: [{uri, fileName: LOCAL_COPY_NAME}],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(copy.copyError);
      }
      const copyPath = convertFileUriToPath(copy.localUri);
      await fileStorage.importFile(copyPath, filePath);
      await fileSystem.unlink(copyPath.replace(`/${LOCAL_COPY_NAME}`, ''));
    } catch (cause) {
      throw new DocumentImportError('copyFailed', name, {cause});
    }
  }

  async function validateContent(filePath, fileName) {
    validateSize(await fileStorage.getFileSize(filePath), fileName);
    const header = await fileStorage.readFileHeader(
      filePath,
      SIGNATURE_SEARCH_BYTES,
    );
    if (!header.includes(PDF_SIGNATURE)) {
      throw new DocumentImportError('notPdf', fileName);
    }
  }

  // A failed keepLocalCopy leaves a partial file in a directory that it does not report.
  async function deleteLocalCopies() {
    const {CachesDirectoryPath} = fileSystem;
    for (const {name} of await fileSystem.readDir(CachesDirectoryPath)) {
      const directory = `${CachesDirectoryPath}/${name}`;
      if (await fileSystem.exists(`${directory}/${LOCAL_COPY_NAME}`)) {
        await fileSystem.unlink(directory);
      }
    }
  }

  // On iOS `uri` is a copy in the app's temporary directory. On Android it is the user's original.
  async function deleteTemporaryCopy(uri) {
    if (
      isFileUri(uri) &&
      convertFileUriToPath(uri).includes(fileSystem.TemporaryDirectoryPath)
    ) {
      await fileSystem.unlink(convertFileUriToPath(uri));
    }
  }

  return {
    /**
     * Opens the system's picker and copies the chosen PDF to the relative `filePath`.
     * Resolves `{fileName}`, or null on cancel. A rejection leaves no file.
     */
    async importPdf(filePath) {
      const [file] = await pickFiles(library, {type: [library.types.pdf]});
      if (!file) {
        return null;
      }
      try {
        validateSize(file.size, file.name);
        await copyFile(file, filePath);
        await validateContent(filePath, file.name);
        return {fileName: file.name};
      } catch (error) {
        await Promise.allSettled([
          deleteTemporaryCopy(file.uri),
          deleteLocalCopies(),
          fileStorage.deletePath(filePath),
        ]);
        throw error;
      }
    },
  };
}
