import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import useAppStateChange from './useAppStateChange';

/**
 * Allows one recording or playback at a time, and ends it when the screen loses
 * focus, the component unmounts or the app enters the background.
 */
export default function useAudioSession() {
  const controller = useRef(null);
  const isFocused = useRef(false);

  const stopSession = useCallback(() => controller.current?.abort(), []);

  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
        stopSession();
      };
    }, [stopSession]),
  );

  useAppStateChange(appState => {
    if (appState === 'background') {
      stopSession();
    }
  });

  /** Ends the current session and returns the AbortSignal of a new one. */
  function startSession() {
    stopSession();
    controller.current = new AbortController();
    // The user can leave while a permission request is pending.
    if (!isFocused.current) {
      stopSession();
    }
    return controller.current.signal;
  }

  return {startSession, stopSession};
}
