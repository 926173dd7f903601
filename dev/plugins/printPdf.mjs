import {json} from 'node:stream/consumers';
import {launchPrintBrowser, openPrintPage, printPdf} from '../pdfPrinter.mjs';

const PRINT_PATH = '/__print-pdf';
const MAX_REQUEST_BYTES = 64 * 1024 * 1024;

/** Returns the HTTP status that refuses `request`, or null. */
function getRefusalStatus({method, headers}) {
  if (method !== 'POST') {
    return 405;
  }
  // Another origin cannot send this type without a CORS preflight.
  if (headers['content-type'] !== 'application/json') {
    return 415;
  }
  return Number(headers['content-length']) <= MAX_REQUEST_BYTES ? null : 413;
}

/** Serves `POST /__print-pdf`, which prints `{html, width, height}` with the local Chromium. */
export function createPrintPdfPlugin() {
  let browserLaunch = null;

  function getBrowser() {
    const resetLaunch = () => {
      browserLaunch = null;
    };
    if (!browserLaunch) {
      browserLaunch = launchPrintBrowser();
      browserLaunch.then(
        browser => browser.on('disconnected', resetLaunch),
        resetLaunch,
      );
    }
    return browserLaunch;
  }

  async function printRequest(request) {
    const options = await json(request);
    const page = await openPrintPage(await getBrowser());
    try {
      return await printPdf(page, options);
    } finally {
      await page.close();
    }
  }

  async function handleRequest(request, response) {
    const refusalStatus = getRefusalStatus(request);
    if (refusalStatus) {
      response.writeHead(refusalStatus).end();
      return;
    }
    try {
      const bytes = await printRequest(request);
      response.writeHead(200, {'Content-Type': 'application/pdf'}).end(bytes);
    } catch (error) {
      console.error(`POST ${PRINT_PATH} failed: ${error.message}`);
      response.writeHead(500).end();
    }
  }

  function configureServer(server) {
    server.middlewares.use(PRINT_PATH, handleRequest);
    server.httpServer.on('close', async () => (await browserLaunch)?.close());
  }

  return {
    name: 'print-pdf',
    configureServer,
    configurePreviewServer: configureServer,
  };
}
