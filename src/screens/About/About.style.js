import {StyleSheet} from 'react-native';
import {colors, contentColumn, radii, spacing} from '../../constants/theme';

export default StyleSheet.create({
  content: {...contentColumn, paddingBottom: spacing.lg},
  summary: {alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg},
  logo: {marginBottom: spacing.sm},
  sectionTitle: {marginTop: spacing.xl, marginBottom: spacing.sm},
  // A virtualized list cannot wrap its rows in a Card, so each draws its part of one.
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
