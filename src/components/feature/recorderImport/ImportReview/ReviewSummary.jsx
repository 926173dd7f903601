import {View} from 'react-native';
import {formatDayLabel, formatShortDate} from '../../../../domain/calendarDate';
import {formatCount} from '../../../../domain/formats';
import useLayout from '../../../../hooks/useLayout';
import Banner from '../../../common/Banner';
import Text from '../../../common/Text';
import CountTiles from '../CountTiles';
import styles from './style';

const TILES = [
  {
    sectionId: 'new',
    label: 'New',
    icon: 'plus-circle-outline',
    color: 'successText',
  },
  {
    sectionId: 'conflicting',
    label: 'Different',
    icon: 'swap-horizontal',
    color: 'warning',
  },
  {sectionId: 'filled', label: 'Filled in', icon: 'auto-fix', color: 'info'},
];

export default function ReviewSummary({
  day,
  fileCount,
  skippedCount,
  itemsBySection,
  onShowSkipped,
}) {
  const {isShort} = useLayout();
  const tiles = TILES.map(tile => ({
    ...tile,
    count: itemsBySection[tile.sectionId].length,
  }));
  const hasChanges = tiles.some(tile => tile.count > 0);
  const hasUnchangedTakes = itemsBySection.unchanged.length > 0;

  return (
    <View style={styles.summary}>
      <Text variant="small" color="textSecondary">
        {`${formatCount(fileCount, 'file')} read for `}
        <Text variant="smallStrong">{formatDayLabel(day)}</Text>
      </Text>
      {hasChanges && !isShort && <CountTiles tiles={tiles} />}
      {!hasChanges && hasUnchangedTakes && (
        <Banner
          tone="success"
          message="Your log already has this day’s takes."
        />
      )}
      {!hasChanges && !hasUnchangedTakes && (
        <Banner
          tone="info"
          message={`Nothing here is from Day ${day.dayNumber}, ${formatShortDate(day.date)}. Tick the takes that belong to it.`}
        />
      )}
      {skippedCount > 0 && (
        <Banner
          message={`${formatCount(skippedCount, 'file')} can’t be imported.`}
          action={{label: 'See why', onPress: onShowSkipped}}
        />
      )}
    </View>
  );
}
