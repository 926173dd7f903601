import {StyleSheet} from 'react-native';
import {contentColumn, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  content: {
    ...contentColumn,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
