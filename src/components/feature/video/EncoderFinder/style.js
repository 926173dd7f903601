import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  list: {width: '100%', maxWidth: sizes.sheetMaxWidth, marginTop: spacing.sm},
});
