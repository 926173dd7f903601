import {
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useSyncExternalStore,
} from 'react';
import {KeyboardAvoidingView, Modal, Platform, Pressable} from 'react-native';
import {
  cancelModalRequest,
  getModalPhase,
  markModalDismissed,
  requestModal,
  subscribeToModals,
} from './modalStack';
import styles from './style';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * The Modal and backdrop of every sheet and dialog. When two are visible, the
 * older one is hidden until the newer one closes, so render them as siblings.
 * `onDismissed` is called once the Modal has left the screen.
 */
export default function Overlay({
  isVisible,
  label,
  children,
  onClose,
  onDismissed,
}) {
  const modalId = useId();
  const phase = useSyncExternalStore(subscribeToModals, () =>
    getModalPhase(modalId),
  );
  const isDismissEventExpected = useRef(false);

  function handleShow() {
    // Android's Modal never calls onDismiss.
    isDismissEventExpected.current = Platform.OS !== 'android';
  }

  function handleDismiss() {
    isDismissEventExpected.current = false;
    markModalDismissed(modalId);
    onDismissed?.();
  }

  const handleClosing = useEffectEvent(() => {
    if (!isDismissEventExpected.current) {
      handleDismiss();
    }
  });

  useEffect(() => {
    if (isVisible) {
      requestModal(modalId);
      return () => cancelModalRequest(modalId);
    }
  }, [isVisible, modalId]);

  useEffect(() => {
    if (phase === 'closing') {
      handleClosing();
    }
  }, [phase]);

  useEffect(() => () => markModalDismissed(modalId), [modalId]);

  if (phase === 'hidden') {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      visible={phase === 'open'}
      onShow={handleShow}
      onDismiss={handleDismiss}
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
        onAccessibilityEscape={onClose}
        style={[styles.content, phase === 'closing' && styles.closing]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
