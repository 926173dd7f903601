import {StyleSheet} from 'react-native';
import {
  colors,
  contentColumn,
  radii,
  sizes,
  spacing,
} from '../../../../constants/theme';

export default StyleSheet.create({
  content: {paddingBottom: spacing.sm},
  column: contentColumn,
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
  },
  title: {flex: 1},
  action: {marginRight: -spacing.sm},
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderTopColor: colors.surface,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopColor: colors.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
