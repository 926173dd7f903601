import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {padding: spacing.md, gap: spacing.md},
  recordingCard: {borderColor: colors.recordLine},
  transport: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
