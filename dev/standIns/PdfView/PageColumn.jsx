import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import PageCanvas from './PageCanvas';
import {findCurrentPage, layOutPages} from './pageLayout';
import useZoom from './useZoom';
import './style.css';

/** The scrolling pages. Only those within one viewport height of the visible area are drawn. */
export default function PageColumn({
  ref,
  pages,
  isPaged,
  onLoad,
  onPageChange,
}) {
  const scrollerRef = useRef(null);
  const position = useRef({page: 1, scrollTop: 0});
  const [viewport, setViewport] = useState(null);
  const [scrollTop, setScrollTop] = useState(0);
  const zoom = useZoom(scrollerRef);
  const isMeasured = viewport !== null;
  const layouts = isMeasured
    ? layOutPages({pages, viewport, zoom, isPaged})
    : [];

  function updatePosition(page) {
    const hasPageChanged = page !== position.current.page;
    position.current = {page, scrollTop: scrollerRef.current.scrollTop};
    setScrollTop(position.current.scrollTop);
    if (hasPageChanged) {
      onPageChange(page, pages.length);
    }
  }

  function setPage(page) {
    scrollerRef.current.scrollTop = layouts[page - 1].top;
    updatePosition(page);
  }
  useImperativeHandle(ref, () => ({setPage}));

  function handleScroll({currentTarget: scroller}) {
    if (scroller.scrollTop !== position.current.scrollTop) {
      updatePosition(findCurrentPage(layouts, scroller));
    }
  }

  useEffect(() => {
    const observer = new ResizeObserver(([{contentRect}]) =>
      setViewport(contentRect),
    );
    observer.observe(scrollerRef.current);
    return () => observer.disconnect();
  }, []);

  const restorePage = useEffectEvent(() => setPage(position.current.page));
  useLayoutEffect(() => {
    if (viewport) {
      restorePage();
    }
  }, [viewport]);

  const reportLoad = useEffectEvent(() => onLoad(pages.length));
  useEffect(() => {
    if (isMeasured) {
      reportLoad();
    }
  }, [isMeasured]);

  const isNearViewport = ({top, slotHeight}) =>
    top + slotHeight > scrollTop - viewport.height &&
    top < scrollTop + 2 * viewport.height;

  return (
    <div
      ref={scrollerRef}
      role="document"
      aria-label="PDF"
      tabIndex={0}
      className="pdf-scroller"
      data-snapping={isPaged && zoom === 1}
      onScroll={handleScroll}>
      {layouts.map((layout, index) => (
        <div
          key={index}
          className="pdf-slot"
          style={{width: layout.width, height: layout.slotHeight}}>
          {isNearViewport(layout) && (
            <PageCanvas page={pages[index]} layout={layout} />
          )}
        </div>
      ))}
    </div>
  );
}
