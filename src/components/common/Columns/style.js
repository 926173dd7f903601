import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  column: {flex: 1},
});
