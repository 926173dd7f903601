import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../constants/theme';

export default StyleSheet.create({
  shortcut: {
    minWidth: 48,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.banner,
    backgroundColor: colors.surfaceSelected,
  },
});
