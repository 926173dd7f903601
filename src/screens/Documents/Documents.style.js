import {StyleSheet} from 'react-native';
import {contentColumn, spacing} from '../../constants/theme';

export default StyleSheet.create({
  toolbar: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  scope: {flex: 1},
  banner: {...contentColumn, paddingVertical: spacing.xs},
});
