import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {MAX_FONT_SCALE} from '../../../../constants/theme';
import useScrollToNewest from '../../../../hooks/useScrollToNewest';
import TakeRow from '../TakeRow';
import styles from './style';
import TableHead from './TableHead';

const ROW_HEIGHT = 56;
const WIDE_MIN_WIDTH = 600;
const NO_SCROLL_ANCHORING = {disabled: true};

const getTakeId = take => take.id;

/**
 * The virtualized table. With `followsNewest` it starts at its last row, and
 * scrolls to each take that is added. `emptyState` is shown when there are no takes.
 */
export default function TakeTable({
  takes,
  frameRate,
  duplicateTakeIds,
  selectedTakeId,
  showsDay,
  followsNewest,
  emptyState,
  onOpenTake,
}) {
  const [tableWidth, setTableWidth] = useState(0);
  const windowSize = useWindowDimensions();
  const fontScale = Math.min(Math.max(1, windowSize.fontScale), MAX_FONT_SCALE);
  const rowHeight = Math.round(ROW_HEIGHT * fontScale);
  const isWide = tableWidth >= WIDE_MIN_WIDTH * fontScale;

  const scrollProps = useScrollToNewest(takes.length, rowHeight);

  const renderTake = useCallback(
    ({item: take}) => (
      <TakeRow
        take={take}
        frameRate={frameRate}
        height={rowHeight}
        isWide={isWide}
        isDuplicate={duplicateTakeIds.has(take.id)}
        isSelected={take.id === selectedTakeId}
        showsDay={showsDay}
        onOpen={onOpenTake}
      />
    ),
    [
      frameRate,
      rowHeight,
      isWide,
      duplicateTakeIds,
      selectedTakeId,
      showsDay,
      onOpenTake,
    ],
  );

  return (
    <View
      onLayout={event => setTableWidth(event.nativeEvent.layout.width)}
      style={styles.table}>
      {/* The key remounts it: Yoga keeps a mounted view's flex basis when its style changes. */}
      <TableHead key={String(isWide)} isWide={isWide} />
      {takes.length === 0 ? (
        emptyState
      ) : (
        <View style={[styles.body, {maxHeight: takes.length * rowHeight + 1}]}>
          <FlashList
            data={takes}
            keyExtractor={getTakeId}
            renderItem={renderTake}

            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}

            {...(followsNewest && scrollProps)}
          />
        </View>
      )}
    </View>
  );
}
