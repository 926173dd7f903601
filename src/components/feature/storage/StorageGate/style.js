import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../constants/theme';

export const LOGO_SIZE = 96;

const textColumn = {width: '100%', maxWidth: 340};

export default StyleSheet.create({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  // Absolute, so that the logo does not move when it appears.
  progress: {
    position: 'absolute',
    top: '50%',
    marginTop: LOGO_SIZE / 2 + spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  warning: {...textColumn, marginTop: spacing.sm},
  details: textColumn,
});
