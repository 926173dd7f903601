import {spacing} from '../../../src/constants/theme';

/**
 * Returns `{scale, width, height, top, slotHeight}` for each PDF.js page, in CSS
 * pixels. A page is centred in its slot, which with `isPaged` fills the viewport.
 */
export function layOutPages({pages, viewport, zoom, isPaged}) {
  let nextTop = 0;
  return pages.map(page => {
    const size = page.getViewport({scale: 1});
    const widthScale = viewport.width / size.width;
    const heightScale = viewport.height / size.height;
    const scale =
      zoom * (isPaged ? Math.min(widthScale, heightScale) : widthScale);
    const height = size.height * scale;
    const slotHeight = isPaged
      ? viewport.height * zoom
      : height + spacing.sm * zoom;
    const top = nextTop;
    nextTop += slotHeight;
    return {scale, width: size.width * scale, height, top, slotHeight};
  });
}

/** Returns the number of the page at the top of the viewport, or of the last page at the end. */
export function findCurrentPage(
  layouts,
  {scrollTop, clientHeight, scrollHeight},
) {
  if (scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - 1) {
    return layouts.length;
  }
  return layouts.filter(
    ({top, slotHeight}) =>
      top <= scrollTop + Math.min(slotHeight, clientHeight) / 2,
  ).length;
}
