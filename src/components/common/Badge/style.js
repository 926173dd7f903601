import {StyleSheet} from 'react-native';
import {radii} from '../../../constants/theme';

export default StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.badge,
  },
});
