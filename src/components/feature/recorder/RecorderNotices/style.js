import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
});
