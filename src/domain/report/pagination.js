/**
 * Distributes blocks over pages, in order. A block is
 * `{lineCount, lineHeight, padding}`; `padding` is all its height besides lines.
 * Returns, for each page, a list of `{block, range: {start, end}}`, where `range`
 * holds line indexes, `end` exclusive.
 *
 * A block moves whole to the next page. It is split only when it is taller than
 * a page, or when moving it would leave the first page empty.
 */
export function paginateBlocks(blocks, {firstPageHeight, pageHeight}) {
  const pages = [[]];
  let remainingHeight = firstPageHeight;

  function addPage() {
    pages.push([]);
    remainingHeight = pageHeight;
  }

  for (const block of blocks) {
    const {lineCount, lineHeight, padding} = block;
    if (lineHeight + padding > pageHeight) {
      throw new RangeError(
        `pageHeight must be at least ${lineHeight + padding}, received ${pageHeight}`,
      );
    }
    const height = lineCount * lineHeight + padding;
    if (
      height > remainingHeight &&
      height <= pageHeight &&
      pages.at(-1).length > 0
    ) {
      addPage();
    }

    let start = 0;
    while (start < lineCount) {
      const fittingLineCount = Math.floor(
        (remainingHeight - padding) / lineHeight,
      );
      if (fittingLineCount > 0) {
        const end = Math.min(start + fittingLineCount, lineCount);
        pages.at(-1).push({block, range: {start, end}});
        remainingHeight -= (end - start) * lineHeight + padding;
        start = end;
      } else {
        addPage();
      }
    }
  }
  return pages;
}
