import {getDeviceState, subscribeToDeviceState} from '../deviceState';

export const isConnected = () => navigator.onLine && !getDeviceState('isOffline');

/** @type {import('~context/platformTypes').Connectivity} */
export const connectivity = {
  subscribe: listener => {
    const reportState = () => listener(isConnected());
    const unsubscribeFromSwitch = subscribeToDeviceState('isOffline', reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();

    return () => {
      unsubscribeFromSwitch();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
