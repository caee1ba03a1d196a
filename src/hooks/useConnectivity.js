import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {usePlatform} from '~context/PlatformContext';
import {
  requestRefetch,
  selectHasNetwork,
  selectIsOnline,
  setHasNetwork,
} from '~redux/connectivitySlice';
import {useForegroundListener} from './useAppStateListener';

const RETRY_INTERVAL_MS = 20_000;

/** Tracks `hasNetwork`. Refetches on entering the foreground, and polls an unreachable server. */
export const useConnectivity = () => {
  const dispatch = useDispatch();
  const {connectivity} = usePlatform();
  const hasNetwork = useSelector(selectHasNetwork);
  const isOnline = useSelector(selectIsOnline);

  useEffect(
    () => connectivity.subscribe(isConnected => dispatch(setHasNetwork(isConnected))),
    [connectivity, dispatch],
  );

  useEffect(() => {
    if (!hasNetwork || isOnline) {
      return undefined;
    }
    const timer = setInterval(() => dispatch(requestRefetch()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasNetwork, isOnline]);

  useForegroundListener(() => dispatch(requestRefetch()));
};
