import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {hasPresentedModal} from '../services/modalStack';
import useLayout from './useLayout';

const CLOSED_KEYBOARD = {height: 0, isOpenedByOverlay: false};

/**
 * The on-screen keyboard. With `isCompact`, the area above it holds only a
 * field and its buttons. On Android, `height` excludes the bottom inset.
 */
export default function useKeyboardLayout() {
  const [keyboard, setKeyboard] = useState(CLOSED_KEYBOARD);
  const {isShort} = useLayout();

  useEffect(() => {
    // The events that KeyboardAvoidingView follows.
    const [showEventName, hideEventName] =
      Platform.OS === 'ios'
        ? ['keyboardWillShow', 'keyboardWillHide']
        : ['keyboardDidShow', 'keyboardDidHide'];
    const subscriptions = [
      Keyboard.addListener(showEventName, ({endCoordinates: {height}}) =>
        setKeyboard({height, isOpenedByOverlay: hasPresentedModal()}),
      ),
      Keyboard.addListener(hideEventName, () => setKeyboard(CLOSED_KEYBOARD)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  const isOpen = keyboard.height > 0;
  return {...keyboard, isOpen, isCompact: isOpen && isShort};
}
