import {TextInput as NativeTextInput} from 'react-native';
import {colors, MAX_FONT_SCALE, typography} from '../../../constants/theme';
import styles from './style';

/** An unframed input in the theme's type. Autocorrect is off unless a caller enables it. */
export default function TextInput({label, variant = 'body', style, ...props}) {
  // lineHeight is omitted: iOS misaligns a single-line input that has one.
  const {fontFamily, fontSize} = typography[variant];
  return (
    <NativeTextInput
      aria-label={label}
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      disableFullscreenUI
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textPlaceholder}
      returnKeyType={props.multiline ? 'default' : 'done'}
      cursorColor={colors.accent}
      selectionColor={colors.borderSelected}
      style={[styles.input, {fontFamily, fontSize}, style]}
      {...props}
    />
  );
}
