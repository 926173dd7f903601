import {useEffect, useRef, useState} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  View,
} from 'react-native';
import styles from './style';
import {WindowFocusContext} from './WindowFocusContext';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
// On Android the window gets input focus after onShow, and no event reports it.
const WINDOW_FOCUS_DELAY_MS = 150;

export default function OverlayModal({
  label,
  isClosing,
  children,
  onShow,
  onDismiss,
  onClose,
}) {
  const [hasWindowFocus, setHasWindowFocus] = useState(
    Platform.OS !== 'android',
  );
  const focusTimer = useRef(undefined);
  useEffect(() => () => clearTimeout(focusTimer.current), []);

  function handleShow() {
    if (!hasWindowFocus) {
      focusTimer.current = setTimeout(
        () => setHasWindowFocus(true),
        WINDOW_FOCUS_DELAY_MS,
      );
    }
    onShow();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      visible={!isClosing}
      onShow={handleShow}
      onDismiss={onDismiss}
      onRequestClose={onClose}>
      <Pressable
        android_disableSound
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={styles.backdrop}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // A flattened view would not receive onAccessibilityEscape.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.content}>
        <WindowFocusContext value={hasWindowFocus}>
          {children}
        </WindowFocusContext>
      </KeyboardAvoidingView>
      {isClosing && <View style={styles.touchBlocker} />}
    </Modal>
  );
}
