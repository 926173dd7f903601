import {useEffect, useEffectEvent, useState} from 'react';
import {flushSync} from 'react-dom';

const MAX_ZOOM = 5;
const DOUBLE_CLICK_ZOOM = 2.5;
const WHEEL_DELTA_PER_DOUBLING = 100;

/** Zooms around the pointer on a double click, and on a trackpad pinch or Ctrl + wheel. */
export default function useZoom(scrollerRef) {
  const [zoom, setZoom] = useState(1);

  function applyZoom(requestedZoom, {clientX, clientY}) {
    const scroller = scrollerRef.current;
    const nextZoom = Math.min(MAX_ZOOM, Math.max(1, requestedZoom));
    const bounds = scroller.getBoundingClientRect();
    const getOffset = (scrollOffset, pointerOffset) =>
      ((scrollOffset + pointerOffset) * nextZoom) / zoom - pointerOffset;
    const left = getOffset(scroller.scrollLeft, clientX - bounds.left);
    const top = getOffset(scroller.scrollTop, clientY - bounds.top);
    flushSync(() => setZoom(nextZoom));
    scroller.scrollTo(left, top);
  }

  const handleDoubleClick = useEffectEvent(event =>
    applyZoom(zoom === 1 ? DOUBLE_CLICK_ZOOM : 1, event),
  );
  const handleWheel = useEffectEvent(event => {
    if (event.ctrlKey) {
      event.preventDefault();
      applyZoom(zoom * 2 ** (-event.deltaY / WHEEL_DELTA_PER_DOUBLING), event);
    }
  });

  // React's own wheel listener is passive, so it cannot prevent the browser's zoom.
  useEffect(() => {
    const scroller = scrollerRef.current;
    const controller = new AbortController();
    const options = {passive: false, signal: controller.signal};
    scroller.addEventListener('wheel', handleWheel, options);
    scroller.addEventListener('dblclick', handleDoubleClick, options);
    return () => controller.abort();
  }, [scrollerRef]);

  return zoom;
}
