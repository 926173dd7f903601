import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const DEFAULT_DURATION_MS = 4000;

/** `tone` is 'success', 'error' or 'info'. `action` is `{label, onPress}`. */
function showToast({
  message,
  tone = 'success',
  action,
  durationMs = DEFAULT_DURATION_MS,
}) {
  Toast.show({
    type: tone,
    text1: message,
    visibilityTime: durationMs,
    props: {action},
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export default function useToast() {
  return showToast;
}
