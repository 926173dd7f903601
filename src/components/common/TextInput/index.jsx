import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {TextInput as NativeTextInput} from 'react-native';
import {colors, MAX_FONT_SCALE, typography} from '../../../constants/theme';
import {WindowFocusContext} from '../Overlay/WindowFocusContext';
import styles from './style';

/** An unframed input in the theme's type. Autocorrect is off unless a caller enables it. */
export default function TextInput({
  ref,
  label,
  variant = 'body',
  autoFocus = false,
  style,
  ...props
}) {
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);

  // Android opens no keyboard for an input that is focused before its window.
  const hasWindowFocus = useContext(WindowFocusContext);
  const [isFocusDeferred] = useState(autoFocus && !hasWindowFocus);
  useEffect(() => {
    if (isFocusDeferred && hasWindowFocus) {
      inputRef.current.focus();
    }
  }, [isFocusDeferred, hasWindowFocus]);

  // lineHeight is omitted: iOS misaligns a single-line input that has one.
  const {fontFamily, fontSize} = typography[variant];
  return (
    <NativeTextInput
      ref={inputRef}
      aria-label={label}
      autoFocus={autoFocus && !isFocusDeferred}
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
