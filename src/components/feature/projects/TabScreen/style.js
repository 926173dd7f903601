import {StyleSheet} from 'react-native';
import {colors} from '../../../../constants/theme';

export default StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  main: {flex: 1},
  sidePanel: {
    width: 400,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.surfaceSecondary,
  },
});
