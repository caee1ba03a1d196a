import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useColors} from '~context/ThemeContext';
import {requestRefetch} from '~redux/connectivitySlice';
import {useRefetchOnFocus} from './useRefetchOnFocus';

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
