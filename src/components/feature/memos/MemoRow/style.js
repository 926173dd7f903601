import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  button: {borderRadius: radii.pill, backgroundColor: colors.surfaceRaised},
  playingButton: {backgroundColor: colors.accent},
  details: {flex: 1, gap: 6, marginLeft: spacing.md},
  labels: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  kind: {flex: 1},
});
