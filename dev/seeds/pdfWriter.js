import {Buffer} from 'buffer';

// Writes A4 pages of ASCII text in the standard PDF fonts. Lengths are in points, from the top left.

const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const FONT_NAMES = ['Courier', 'Courier-Bold', 'Helvetica', 'Helvetica-Bold'];
// Objects 1 and 2 are the catalog and the page tree.
const FIRST_PAGE_OBJECT_NUMBER = 3;

/** `gray` is between 0 (black) and 1 (white). */
export function drawText(text, {x, y, font, size, gray = 0}) {
  const escapedText = text.replace(/[\\()]/g, '\\$&');
  return `${gray} g BT /${font} ${size} Tf ${x} ${PAGE_HEIGHT - y} Td (${escapedText}) Tj ET`;
}

export function drawRectangle({x, y, width, height, gray}) {
  return `${gray} g ${x} ${PAGE_HEIGHT - y - height} ${width} ${height} re f`;
}

function listObjects(pages) {
  const getObjectNumber = pageIndex => FIRST_PAGE_OBJECT_NUMBER + 2 * pageIndex;
  const fonts = FONT_NAMES.map(
    name =>
      `/${name} << /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`,
  );
  const pageReferences = pages.map(
    (_, index) => `${getObjectNumber(index)} 0 R`,
  );
  return [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}] /MediaBox [0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}] /Resources << /Font << ${fonts.join(' ')} >> >> >>`,
    ...pages.flatMap((operations, index) => {
      const content = operations.join('\n');
      return [
        `<< /Type /Page /Parent 2 0 R /Contents ${getObjectNumber(index) + 1} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];
}

/** Returns the bytes of a PDF. Each page is a list of `drawText` and `drawRectangle` results. */
export function buildPdf(pages) {
  let body = '%PDF-1.4\n';
  const crossReferences = ['0000000000 65535 f \n'];
  listObjects(pages).forEach((object, index) => {
    crossReferences.push(`${String(body.length).padStart(10, '0')} 00000 n \n`);
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const entryCount = crossReferences.length;
  return Buffer.from(
    `${body}xref\n0 ${entryCount}\n${crossReferences.join('')}` +
      `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
    'latin1',
  );
}
