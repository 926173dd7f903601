import {StyleSheet} from 'react-native';
import {typography} from '../../../constants/theme';

export default StyleSheet.create({
  ...typography,
  base: {fontVariant: ['tabular-nums'], includeFontPadding: false},
  centered: {textAlign: 'center'},
});
