import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  tiles: {flexDirection: 'row', gap: spacing.sm},
  tile: {flex: 1},
  content: {paddingHorizontal: spacing.md, paddingVertical: 10},
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
