import {StyleSheet} from 'react-native';
import {colors} from '../../../constants/theme';

export default StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    includeFontPadding: false,
  },
});
