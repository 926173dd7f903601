import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../constants/theme';

export default StyleSheet.create({
  tile: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.banner,
    backgroundColor: colors.surfaceSecondary,
  },
});
