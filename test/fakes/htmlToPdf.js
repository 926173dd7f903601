import {Buffer} from 'buffer';

// The file starts as a PDF does, and then holds the HTML for tests to read.
const printHtmlAsText = async ({html}) => Buffer.from(`%PDF-1.4\n${html}`);

function createError(code) {
  return Object.assign(new Error(`generatePDF failed with ${code}`), {code});
}

/**
 * react-native-html-to-pdf, writing into a fake file system.
 * `printPdf({html, width, height})` resolves the bytes of the file.
 */
export function createFakeHtmlToPdf({
  fileSystem,
  platform = 'ios',
  printPdf = printHtmlAsText,
}) {
  let activeOptions = null;
  let printNextPdf = printPdf;

  async function convertOnIos(options) {
    activeOptions = options;
    const bytes = await printNextPdf(options);
    if (activeOptions !== options) {
      // A later call replaced this call's promise.
      return new Promise(() => {});
    }
    const filePath = `${fileSystem.TemporaryDirectoryPath}/${options.fileName}.pdf`;
    // The library ignores a failed write.
    await Promise.allSettled([fileSystem.setBytes(filePath, bytes)]);
    return {filePath};
  }

  async function convertOnAndroid(options) {
    if (activeOptions) {
      throw createError('CONVERSION_IN_PROGRESS');
    }
    activeOptions = options;
    try {
      const bytes = await printNextPdf(options);
      // File.createTempFile appends digits to the name.
      const filePath = `${fileSystem.CachesDirectoryPath}/${options.fileName}4711.pdf`;
      await fileSystem.setBytes(filePath, bytes).catch(() => {
        throw createError('PDF_WRITE_FAILED');
      });
      return {filePath};
    } finally {
      activeOptions = null;
    }
  }

  const htmlToPdf = {
    generatePDF(options) {
      htmlToPdf.conversionCount += 1;
      htmlToPdf.lastOptions = options;
      return platform === 'ios'
        ? convertOnIos(options)
        : convertOnAndroid(options);
    },

    // The rest is not the library's API: tests use it.
    conversionCount: 0,
    lastOptions: null,

    /** Rejects the next conversion only. */
    failNextConversion() {
      printNextPdf = async () => {
        printNextPdf = printPdf;
        throw createError('WEBVIEW_ERROR');
      };
    },

    /** Suspends conversions until the returned function is called. */
    pauseConversions() {
      let resumeConversions;
      const resumption = new Promise(resolve => {
        resumeConversions = resolve;
      });
      printNextPdf = options => resumption.then(() => printPdf(options));
      return resumeConversions;
    },
  };
  return htmlToPdf;
}
