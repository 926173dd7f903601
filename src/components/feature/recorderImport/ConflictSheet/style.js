import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  option: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderInput,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.borderSelected,
    backgroundColor: colors.surfaceSelected,
  },
  source: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
