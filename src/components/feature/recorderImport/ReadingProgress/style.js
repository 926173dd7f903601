import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  progress: {
    width: '100%',
    maxWidth: 300,
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  labels: {flexDirection: 'row', gap: spacing.md},
  fileName: {flex: 1},
});
