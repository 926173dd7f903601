import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';

export default StyleSheet.create({
  log: {
    flex: 1,
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  banner: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
  editor: {flex: 1},
  tableAndButtons: {flex: 1, gap: spacing.md},
  sideBySide: {flexDirection: 'row'},
});
