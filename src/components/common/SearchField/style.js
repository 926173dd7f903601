import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.borderInput,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  input: {flex: 1, minHeight: sizes.touchTarget},
});
