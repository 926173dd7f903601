import {StyleSheet} from 'react-native';
import {contentColumn, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  actions: {
    ...contentColumn,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
