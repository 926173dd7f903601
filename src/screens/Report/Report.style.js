import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';

export default StyleSheet.create({
  log: {
    flex: 1,
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  editor: {flex: 1},
  tableAndButtons: {flex: 1, gap: spacing.md},
  sideBySide: {flexDirection: 'row'},
});
