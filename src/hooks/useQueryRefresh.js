import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useColors} from '~context/ThemeContext';
import {requestRefetch, selectRefetchRequestCount} from '~redux/connectivitySlice';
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

/** Adds `useRefetchOnFocus`, and returns `RefreshControl` props that refetch the whole screen. */
export const useQueryRefresh = query => {
  const dispatch = useDispatch();
  const colors = useColors();
  const [isPulled, setIsPulled] = useState(false);
  useRefetchOnFocus(query);

  const refreshScreen = async () => {
    setIsPulled(true);
    dispatch(requestRefetch());
    // The user is at the top of the list, so later pages can load again on scroll.
    await query.refetch({refetchCachedPages: false});
    setIsPulled(false);
  };

  return {refreshing: isPulled, onRefresh: refreshScreen, tintColor: colors.textSecondary};
};
