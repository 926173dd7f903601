import {createPdfRenderer} from '../../src/services/pdfRenderer';
import {createFakeHtmlToPdf} from '../../test/fakes/htmlToPdf';

// dev/plugins/printPdf.mjs serves this path.
async function requestPdf({html, width, height}) {
  const response = await fetch('/__print-pdf', {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({html, width, height}),
  });
  if (!response.ok) {
    throw new Error(`${response.url} returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Prints real PDFs with the Chromium behind the preview's server. */
export function createPreviewPdfRenderer({faults, fileSystem}) {
  let isFailing = false;
  faults.registerFault('pdfFails', 'PDF generation fails', isOn => {
    isFailing = isOn;
  });

  async function printPdf(options) {
    if (isFailing) {
      throw new Error('The pdfFails fault is on');
    }
    return requestPdf(options);
  }

  const {generatePDF} = createFakeHtmlToPdf({fileSystem, printPdf});
  return createPdfRenderer({generatePDF, fileSystem});
}
