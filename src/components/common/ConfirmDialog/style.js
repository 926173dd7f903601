import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    flexShrink: 1,
    gap: 20,
    padding: 20,
    backgroundColor: colors.surfaceSheet,
    borderColor: colors.border,
    borderRadius: radii.dialog,
    borderWidth: 1,
  },
  body: {flexGrow: 0},
  texts: {gap: spacing.sm},
});
