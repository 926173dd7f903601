import {StyleSheet} from 'react-native';
import {contentColumn, sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  content: {paddingBottom: spacing.sm},
  column: contentColumn,
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
  },
  title: {flex: 1},
  action: {marginRight: -spacing.sm},
});
