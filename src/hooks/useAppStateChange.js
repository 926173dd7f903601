import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls `listener` with 'active', 'inactive' (iOS only) or 'background'. */
export default function useAppStateChange(listener) {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      handleChange(appState),
    );
    return () => subscription.remove();
  }, []);
}
