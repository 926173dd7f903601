import {useEffect, useRef} from 'react';
import {Keyboard, TextInput} from 'react-native';

// Reserves height for the error or the suggestions under a field.
const MARGIN_BELOW_INPUT = 72;
const LAYOUT_DELAY_MS = 100;

/** Scrolls a ScrollView, once the keyboard has shrunk it, until its focused input is visible. */
export default function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    function scrollToFocusedInput() {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollViewRef.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) {
        return;
      }
      const inputRect = input.getBoundingClientRect();
      const viewportRect = viewport.getBoundingClientRect();
      const hiddenHeight =
        inputRect.bottom + MARGIN_BELOW_INPUT - viewportRect.bottom;
      const distance = Math.min(hiddenHeight, inputRect.top - viewportRect.top);
      if (distance > 0) {
        scrollViewRef.current.scrollTo({y: scrollOffset.current + distance});
      }
    }

    // On Android, KeyboardAvoidingView starts its layout change at this same event.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      setTimeout(scrollToFocusedInput, LAYOUT_DELAY_MS),
    );
    return () => subscription.remove();
  }, []);

  function handleScroll(event) {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
  }

  return {scrollViewRef, handleScroll};
}
