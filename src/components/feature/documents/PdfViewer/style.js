import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  viewer: {flex: 1},
  loading: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  passwordForm: {
    flexGrow: 1,
    maxWidth: sizes.dialogMaxWidth,
    justifyContent: 'center',
  },
  passwordTitles: {gap: spacing.xs, marginBottom: spacing.xs},
  lockDisc: {
    width: 96,
    height: 96,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.surfaceSecondary,
    borderRadius: radii.pill,
    borderWidth: 10,
  },
});
