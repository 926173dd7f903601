import {useEffect, useRef, useState} from 'react';

// Small print is illegible on a canvas with one pixel for each CSS pixel.
const MIN_PIXEL_RATIO = 2;
const MAX_CANVAS_WIDTH = 4096;

/** Has the test id `pdf-page-<number>`. Once drawn, its text content is the text of the page. */
export default function PageCanvas({page, layout: {scale, width, height}}) {
  const canvasRef = useRef(null);
  const [text, setText] = useState(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    const pixelRatio = Math.min(
      Math.max(MIN_PIXEL_RATIO, window.devicePixelRatio),
      MAX_CANVAS_WIDTH / width,
    );
    const viewport = page.getViewport({scale: scale * pixelRatio});
    const size = {width: viewport.width, height: viewport.height};
    // The visible canvas keeps its previous image until the new one is complete.
    const buffer = Object.assign(document.createElement('canvas'), size);
    buffer.getContext('2d').textRendering = 'geometricPrecision';
    const renderTask = page.render({canvas: buffer, viewport});
    let isCancelled = false;

    async function drawPage() {
      await renderTask.promise;
      Object.assign(canvas, size).getContext('2d').drawImage(buffer, 0, 0);
      const {items} = await page.getTextContent();
      setText(items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''));
    }
    drawPage().catch(error => {
      if (!isCancelled) {
        throw error;
      }
    });

    return () => {
      isCancelled = true;
      renderTask.cancel();
    };
  }, [page, scale, width]);

  return (
    <canvas
      ref={canvasRef}
      aria-busy={text === null}
      data-testid={`pdf-page-${page.pageNumber}`}
      className="pdf-page"
      style={{width, height}}>
      {text}
    </canvas>
  );
}
