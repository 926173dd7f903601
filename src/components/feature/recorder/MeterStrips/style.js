import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {flex: 1, paddingHorizontal: spacing.xs},
  row: {flexDirection: 'row'},
  meterRow: {flex: 1, marginTop: spacing.xs},
  scaleColumn: {width: 30},
  cell: {flex: 1, alignItems: 'center'},
  label: {alignSelf: 'stretch', paddingHorizontal: 2},
});
