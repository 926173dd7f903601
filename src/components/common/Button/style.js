import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: {minHeight: sizes.touchTarget},
  primary: {
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 3px ${colors.accentRing}`,
  },
  secondary: {backgroundColor: colors.surfaceRaised},
  accent: {
    backgroundColor: colors.surfaceSelected,
    borderColor: colors.borderSelected,
    borderWidth: 1,
  },
  outline: {
    backgroundColor: colors.surface,
    borderColor: colors.borderInput,
    borderWidth: 1,
  },
  destructive: {backgroundColor: colors.recordFill},
  link: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm},
  gradient: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  labels: {flexShrink: 1},
  detail: {marginTop: -3},
});
