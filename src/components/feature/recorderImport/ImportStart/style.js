import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  sources: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    marginTop: spacing.lg,
  },
});
