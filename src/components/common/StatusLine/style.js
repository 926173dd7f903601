import {StyleSheet} from 'react-native';
import {radii} from '../../../constants/theme';

export default StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1},
  dot: {width: 8, height: 8, borderRadius: radii.pill},
  label: {flexShrink: 1},
});
