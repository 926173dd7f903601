import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';

export default StyleSheet.create({
  body: {flex: 1},
  columns: {flexDirection: 'row'},
  pages: {flex: 1},
  bottomPanel: {maxHeight: '55%'},
  sideColumn: {
    width: 340,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
  shareList: {flex: 1, paddingTop: spacing.md},
});
