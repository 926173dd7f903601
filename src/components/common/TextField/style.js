import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  field: {gap: spacing.xs},
  frame: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderInput,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.borderSelected},
  invalid: {borderColor: colors.error},
  input: {minHeight: 28},
  multilineInput: {
    minHeight: 52,
    maxHeight: 168,
    paddingTop: 2,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
  message: {paddingHorizontal: spacing.xs},
});
