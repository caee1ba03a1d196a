import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls `listener(isActive)` when the app enters or leaves the foreground. */
export const useAppStateListener = listener => {
  const handleChange = useEffectEvent(appState => listener(appState === 'active'));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, []);
};
