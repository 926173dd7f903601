import {StyleSheet} from 'react-native';
import {radii} from '../../../../constants/theme';

export default StyleSheet.create({
  avatar: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
