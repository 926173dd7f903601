import {StyleSheet} from 'react-native';
import {contentColumn, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  content: {...contentColumn, paddingTop: spacing.sm},
  sectionFooter: {height: spacing.lg},
});
