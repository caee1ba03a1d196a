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

export const useForegroundListener = listener =>
  useAppStateListener(isActive => {
    if (isActive) {
      listener();
    }
  });

/** Also calls `listener` for the `inactive` state of iOS, such as during an incoming call. */
export const useBackgroundListener = listener =>
  useAppStateListener(isActive => {
    if (!isActive) {
      listener();
    }
  });
