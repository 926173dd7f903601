import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  bar: {gap: spacing.sm},
  singleLineBar: {flexDirection: 'row-reverse'},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  filters: {flexWrap: 'wrap'},
  fill: {flex: 1},
  count: {flexGrow: 1, textAlign: 'right'},
});
