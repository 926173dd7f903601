import {StyleSheet} from 'react-native';
import {colors} from '../../../constants/theme';

export default StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
  glow: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: '100%',
    maxWidth: 560,
    height: 290,
    pointerEvents: 'none',
  },
});
