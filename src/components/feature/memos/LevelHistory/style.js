import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../constants/theme';

export default StyleSheet.create({
  history: {
    flex: 1,
    height: 36,
    overflow: 'hidden',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 2,
  },
  bar: {
    width: 3,
    minHeight: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.borderInput,
  },
  activeBar: {backgroundColor: colors.recordLine},
});
