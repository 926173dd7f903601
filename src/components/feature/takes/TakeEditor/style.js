import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
  content: {gap: 10},
  flags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  flag: {flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.xs},
  abbreviations: {marginHorizontal: -spacing.lg},
  abbreviationsContent: {paddingHorizontal: spacing.lg},
  tracksHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginRight: -spacing.sm,
  },
  tracksTitle: {flex: 1},
});
