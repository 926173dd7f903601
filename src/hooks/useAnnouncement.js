import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Sends each new `message` to the screen reader. `role="alert"` alone is silent on iOS and Android. */
export default function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
