import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useSelector} from 'react-redux';
import {selectRefetchRequestCount} from '~redux/connectivitySlice';
import {isLongList} from '~services/pagination';

/** Refetches a query when its screen regains focus, and on `requestRefetch` while it has focus. */
export const useRefetchOnFocus = ({currentData, refetch}) => {
  const isFocused = useIsFocused();
  const refetchRequestCount = useSelector(selectRefetchRequestCount);
  const isMountedRef = useRef(false);
  const handledRequestCountRef = useRef(refetchRequestCount);

  const refetchIfNeeded = useEffectEvent(() => {
    const isRequested = refetchRequestCount !== handledRequestCountRef.current;
    handledRequestCountRef.current = refetchRequestCount;
    if (isRequested || !isLongList(currentData)) {
      refetch();
    }
  });

  useEffect(() => {
    // The query hook itself fetches on mount.
    if (isFocused && isMountedRef.current) {
      refetchIfNeeded();
    }
    isMountedRef.current = true;
  }, [isFocused, refetchRequestCount]);
};
