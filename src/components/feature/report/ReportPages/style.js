import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  report: {
    flex: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  pages: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.banner,
    borderTopRightRadius: radii.banner,
  },
});
