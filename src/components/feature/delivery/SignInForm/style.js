import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  passwordInput: {marginRight: sizes.touchTarget},
  revealButton: {position: 'absolute', top: spacing.sm, right: spacing.xs},
});
