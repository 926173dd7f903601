import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    backgroundColor: colors.accent,
  },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.background,
  },
  detail: {flex: 1},
});
