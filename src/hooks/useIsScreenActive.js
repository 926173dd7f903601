import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import useAppStateChange from './useAppStateChange';

/** True while the screen is focused, the app is in the foreground, and no system prompt covers it. */
export default function useIsScreenActive() {
  const [isAppActive, setIsAppActive] = useState(true);
  useAppStateChange(appState => setIsAppActive(appState === 'active'));
  return useIsFocused() && isAppActive;
}
