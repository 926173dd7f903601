import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {gap: 11, paddingHorizontal: 14, paddingVertical: spacing.md},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  name: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
});
