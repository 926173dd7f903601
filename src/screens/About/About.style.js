import {StyleSheet} from 'react-native';
import {contentColumn, spacing} from '../../constants/theme';

export default StyleSheet.create({
  content: {...contentColumn, paddingBottom: spacing.lg},
  summary: {alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg},
  logo: {marginBottom: spacing.sm},
  sectionTitle: {marginTop: spacing.xl, marginBottom: spacing.sm},
});
