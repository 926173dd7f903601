import {StyleSheet} from 'react-native';
import chipStyles from '../Chip/style';

export default StyleSheet.create({
  bar: {flexGrow: 0},
  content: {gap: 6},
  chip: {...chipStyles.chip, gap: 6, maxWidth: 240},
  prefix: {fontSize: 13},
  text: {flexShrink: 1},
});
