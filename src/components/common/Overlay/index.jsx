import {
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useSyncExternalStore,
} from 'react';
import {Keyboard, Platform} from 'react-native';
import {
  cancelModalRequest,
  getModalPhase,
  markModalDismissed,
  requestModal,
  subscribeToModals,
} from '../../../services/modalStack';
import OverlayModal from './OverlayModal';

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
      // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
      Keyboard.dismiss();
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
    <OverlayModal
      label={label}
      isClosing={phase === 'closing'}
      onShow={handleShow}
      onDismiss={handleDismiss}
      onClose={onClose}>
      {children}
    </OverlayModal>
  );
}
