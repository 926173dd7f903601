async function readPage(page) {
  // Loads the page's fonts into `commonObjs`.
  await page.getOperatorList();
  const {width, height} = page.getViewport({scale: 1});
  const content = await page.getTextContent();
  const items = content.items
    .filter(item => item.str.trim())
    .map(item => {
      const [fontSize, , , , x, bottom] = item.transform;
      const fontName = page.commonObjs.get(item.fontName).name;
      return {
        text: item.str,
        x,
        y: height - bottom,
        width: item.width,
        fontSize,
        fontName,
        isBold: /bold/i.test(fontName),
      };
    });
  return {width, height, items, text: items.map(item => item.text).join(' ')};
}

/**
 * Reads the bytes of a PDF. Resolves `{text, items, pages}`; each page is
 * `{width, height, text, items}`, and each item, in drawing order, is
 * `{text, x, y, width, fontSize, fontName, isBold}`. Lengths are in points,
 * and `y` is the baseline's distance from the top of the page.
 */
export async function readPdf(bytes) {
  // pdfjs-dist is an ES module, and Playwright loads this file as CommonJS.
  const {getDocument, VerbosityLevel} =
    await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({
    data: Uint8Array.from(bytes),
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  try {
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      pages.push(await readPage(await pdf.getPage(pageNumber)));
    }
    return {
      pages,
      items: pages.flatMap(page => page.items),
      text: pages.map(page => page.text).join('\n'),
    };
  } finally {
    await pdf.destroy();
  }
}
