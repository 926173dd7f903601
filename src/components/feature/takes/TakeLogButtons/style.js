import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  column: {width: 136, justifyContent: 'flex-end', gap: 10},
  // Shrinks when a banner and the recording bar reduce the column's height.
  columnButton: {
    flexBasis: sizes.button,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
  },
  secondaryButton: {flex: 2, maxWidth: 150, paddingHorizontal: spacing.xs},
  primaryButton: {flex: 3, marginLeft: 2, paddingHorizontal: spacing.sm},
});
