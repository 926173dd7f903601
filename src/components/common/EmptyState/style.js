import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  disc: {
    width: 152,
    height: 152,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.surfaceSecondary,
    borderRadius: radii.pill,
    borderWidth: 14,
  },
  smallDisc: {width: 80, height: 80, marginBottom: 0, borderWidth: 8},
  text: {width: '100%', maxWidth: 340},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
  },
  action: {minWidth: 124, paddingHorizontal: spacing.xl},
});
