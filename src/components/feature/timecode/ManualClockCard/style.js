import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  clearButton: {paddingHorizontal: spacing.lg},
});
