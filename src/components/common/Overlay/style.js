import {StyleSheet} from 'react-native';
import {colors} from '../../../constants/theme';

export default StyleSheet.create({
  backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.backdrop},
  content: {flex: 1, pointerEvents: 'box-none'},
  // A second tap during the closing animation must not repeat an action.
  touchBlocker: {position: 'absolute', inset: 0, pointerEvents: 'box-only'},
});
