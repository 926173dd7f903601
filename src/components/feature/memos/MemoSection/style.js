import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  section: {gap: spacing.sm, marginTop: spacing.xs},
});
