import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  suggestions: {paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
});
