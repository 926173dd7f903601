import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  titles: {paddingRight: spacing.xl + spacing.sm},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  badges: {flexDirection: 'row', gap: 6},
  menuButton: {position: 'absolute', top: spacing.sm, right: spacing.xs},
});
