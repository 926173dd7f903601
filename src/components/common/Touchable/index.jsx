import {Pressable} from 'react-native';
import styles from './style';

/** A Pressable with a role, a label, and pressed and disabled feedback. */
export default function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...props
}) {
  return (
    <Pressable
      android_disableSound
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
