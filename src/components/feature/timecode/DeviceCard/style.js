import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: 9,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  stale: {backgroundColor: colors.surfaceSecondary},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
  },
  deviceId: {flexShrink: 0, maxWidth: '55%'},
  timecode: {fontSize: 18},
  shrinking: {flexShrink: 1},
  filling: {flex: 1},
});
