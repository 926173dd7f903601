import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 28,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  button: {alignItems: 'center', gap: spacing.sm},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  playing: {
    backgroundColor: colors.successSurface,
    borderColor: colors.success,
    borderWidth: 2,
  },
  record: {
    backgroundColor: colors.errorSurface,
    borderColor: colors.recordLine,
    borderWidth: 2,
  },
  recording: {
    backgroundColor: colors.recordFill,
    borderColor: colors.recordFill,
    boxShadow: `0 0 0 6px ${colors.recordRing}`,
  },
});
