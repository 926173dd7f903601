import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.banner,
    borderWidth: 1,
    backgroundColor: colors.background,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginRight: -spacing.md,
    paddingHorizontal: spacing.md,
  },
});
