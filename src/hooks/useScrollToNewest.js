import {useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';

/**
 * Returns the FlashList props that start a list of equal rows at its end, scroll
 * to each added row, and keep the last row visible when the list is resized.
 */
export default function useScrollToNewest(rowCount, rowHeight) {
  const listRef = useRef(null);
  const previousRowCount = useRef(rowCount);
  const isAtEnd = useRef(true);

  // FlashList renders no row far above this index until it scrolls, so the list must overflow.
  const exceedsWindow = rowCount * rowHeight > useWindowDimensions().height;
  const [initialScrollIndex] = useState(
    exceedsWindow ? rowCount - 1 : undefined,
  );

  // FlashList's own scrollToEnd expects a scroll event, which a list that fits never sends.
  // The native view gets its new size one frame after the layout event.
  function scrollToEnd(options) {
    requestAnimationFrame(() =>
      listRef.current?.getNativeScrollRef().scrollToEnd(options),
    );
  }

  function keepEndVisible() {
    if (isAtEnd.current) {
      scrollToEnd({animated: false});
    }
  }

  return {
    ref: listRef,
    initialScrollIndex,
    onLoad: () => scrollToEnd({animated: false}),
    onLayout: keepEndVisible,
    onContentSizeChange() {
      if (rowCount > previousRowCount.current) {
        scrollToEnd({animated: true});
      }
      previousRowCount.current = rowCount;
    },
    onScroll({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) {
      isAtEnd.current =
        contentSize.height - contentOffset.y - layoutMeasurement.height <
        2 * rowHeight;
    },
  };
}
