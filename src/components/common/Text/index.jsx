import {Text as NativeText} from 'react-native';
import {colors, MAX_FONT_SCALE} from '../../../constants/theme';
import styles from './style';

/** `variant` is a key of the theme's typography, and `color` a key of its colors. */
export default function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}
