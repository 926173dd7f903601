import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.banner,
    borderWidth: 1,
    borderColor: colors.borderInput,
    backgroundColor: colors.background,
  },
  uploadedCard: {borderColor: colors.success},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  labels: {flex: 1},
});
