import {readFileSync} from 'node:fs';
import path from 'node:path';
import {buildPdf, drawText} from '../../dev/seeds/pdfWriter';
import {expect} from './test';

export const LOCKED_PDF = readFileSync(
  path.join(__dirname, '../fixtures/locked.pdf'),
);
export const LOCKED_PDF_PASSWORD = 'ferry';
export const DAMAGED_PDF = Buffer.from('%PDF-1.7\n1 0 obj\n<< /Type /Cat');
export const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** Returns a PDF whose page n reads `Scene n.`. */
export function buildNumberedPdf(pageCount) {
  const style = {x: 94, y: 92, font: 'Courier', size: 12};
  return buildPdf(
    Array.from({length: pageCount}, (_, index) => [
      drawText(`Scene ${index + 1}.`, style),
    ]),
  );
}

/** Presses Import PDF and picks a file with the content `buffer`. */
export async function pickDocument(app, name, buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Import PDF');
  await (
    await fileChooser
  ).setFiles({name, buffer, mimeType: 'application/pdf'});
}

/** Imports `buffer` as `<title>.pdf`, and opens it in the viewer. */
export async function importAndOpenDocument(app, title, buffer) {
  await pickDocument(app, `${title}.pdf`, buffer);
  await app.pressButton('Add document');
  await app.pressButton(new RegExp(`^${title},`));
}

/** Waits until the page is drawn and in view, and resolves its locator. */
export async function waitForPdfPage(app, pageNumber) {
  const pdfPage = app.page.getByTestId(`pdf-page-${pageNumber}`);
  await expect(pdfPage).toHaveAttribute('aria-busy', 'false');
  await expect(pdfPage).toBeInViewport();
  return pdfPage;
}
