import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/theme';

export default StyleSheet.create({
  header: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  headerWithBack: {paddingLeft: 2},
  // Not `display: 'none'`, which would also hide a sheet among the children.
  collapsed: {
    height: spacing.xs,
    minHeight: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
  title: {flex: 1, marginRight: spacing.sm},
});
