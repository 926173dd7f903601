import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: 14, padding: spacing.md},
  labels: {flex: 1, gap: 2},
});
