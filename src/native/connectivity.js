import NetInfo from '@react-native-community/netinfo';

/** @returns {import('~context/platformTypes').Connectivity} */
export const createConnectivity = () => {
  // The reachability check polls a Google URL on iOS, and the app does not read its result.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `isConnected` is null while the state is unknown, which must not block requests.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
};
