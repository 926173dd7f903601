import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  time: {flex: 1},
});
