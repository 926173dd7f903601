import {createId} from '../../domain/records';
import {createSerialQueue} from '../serialQueue';
import {rejectAfterTimeout} from '../timeouts';

// iOS has no timeout, and never settles when its web view fails to load.
export const RENDER_TIMEOUT_MS = 60_000;

/** Prints HTML to PDF files, over `generatePDF` of react-native-html-to-pdf. */
export function createPdfRenderer({generatePDF, fileSystem}) {
  const enqueueTask = createSerialQueue();

  function convertWithTimeout(options) {
    return rejectAfterTimeout(
      generatePDF(options),
      RENDER_TIMEOUT_MS,
      new Error(`generatePDF timed out after ${RENDER_TIMEOUT_MS} ms`),
    );
  }

  async function convertHtml({html, widthPoints, heightPoints}) {
    const {filePath} = await convertWithTimeout({
      html,
      fileName: createId(),
      width: widthPoints,
      height: heightPoints,
      // The defaults on iOS are 10 points and a beige page.
      padding: 0,
      bgColor: '#FFFFFF',
    });
    // iOS also resolves when it could not write the file.
    const isWritten =
      (await fileSystem.exists(filePath)) &&
      (await fileSystem.stat(filePath)).size > 0;
    if (!isWritten) {
      throw new Error(`generatePDF wrote no data to filePath ${filePath}`);
    }
    return filePath;
  }

  return {
    /**
     * Resolves the absolute path of a temporary file. Calls run one at a time:
     * a concurrent call is rejected on Android, and abandons the first on iOS.
     */
    renderPdf: request => enqueueTask(() => convertHtml(request)),
  };
}
