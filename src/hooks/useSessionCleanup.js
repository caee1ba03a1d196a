import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {usePlatform} from '~context/PlatformContext';
import {deleteUnusedDraftFiles, selectDraftOwnerId} from '~redux/draftsSlice';
import {selectToken} from '~redux/sessionSlice';

/**
 * Deletes the draft files, push token and cached images of an ended session. It also runs at
 * launch, which completes a clean-up that was interrupted.
 */
export const useSessionCleanup = () => {
  const dispatch = useDispatch();
  const {clearImageCache, pushService} = usePlatform();
  const token = useSelector(selectToken);
  const draftOwnerId = useSelector(selectDraftOwnerId);

  useEffect(() => {
    dispatch(deleteUnusedDraftFiles());
  }, [dispatch, draftOwnerId]);

  useEffect(() => {
    if (!token) {
      pushService.unregister();
      clearImageCache();
    }
  }, [clearImageCache, pushService, token]);
};
