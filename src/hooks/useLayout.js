import {useWindowDimensions} from 'react-native';

const SPLIT_VIEW_MIN_WIDTH = 900;
const SHORT_MAX_HEIGHT = 500;
const NARROW_MAX_WIDTH = 380;

export default function useLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  // A phone in landscape.
  const isShort = height < SHORT_MAX_HEIGHT && width > height;
  const isSplitView = width >= SPLIT_VIEW_MIN_WIDTH && !isShort;
  return {
    isShort,
    isSplitView,
    isNarrow: width / fontScale < NARROW_MAX_WIDTH,
    hasTabRail: isShort || isSplitView,
  };
}
