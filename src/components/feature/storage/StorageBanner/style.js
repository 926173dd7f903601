import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  container: {paddingTop: spacing.sm, paddingHorizontal: spacing.lg},
});
