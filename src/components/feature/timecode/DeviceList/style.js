import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

// Each cell carries half of the gap between two cards.
const CELL_PADDING = spacing.xs;

export default StyleSheet.create({
  content: {paddingHorizontal: spacing.lg - CELL_PADDING},
  cell: {flexGrow: 1, padding: CELL_PADDING},
  header: {gap: spacing.md, padding: CELL_PADDING},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  titles: {flex: 1},
  footnote: {padding: spacing.md},
});
