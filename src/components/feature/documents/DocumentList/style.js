import {StyleSheet} from 'react-native';
import {
  colors,
  contentColumn,
  radii,
  spacing,
} from '../../../../constants/theme';

export default StyleSheet.create({
  content: {...contentColumn, paddingTop: spacing.sm},
  row: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
