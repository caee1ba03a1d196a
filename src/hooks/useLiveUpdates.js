import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {usePlatform} from '~context/PlatformContext';
import {requestRefetch, selectHasNetwork} from '~redux/connectivitySlice';
import {deleteObsoleteOfferDrafts} from '~redux/offerDrafts';
import {selectToken} from '~redux/sessionSlice';
import {api} from '~services/api';
import {revalidateContacts} from '~services/contactsApi';
import {getEventTags} from '~services/tags';
import {useForegroundListener} from './useAppStateListener';

/** Keeps the socket connected while mounted, and invalidates the queries that its events affect. */
export const useLiveUpdates = () => {
  const dispatch = useDispatch();
  const {socketClient} = usePlatform();
  const token = useSelector(selectToken);
  const hasNetwork = useSelector(selectHasNetwork);

  useEffect(() => {
    const handleMessage = message => {
      if (message.type === 'ready') {
        // The server does not replay the events of a disconnected period.
        dispatch(requestRefetch());
        dispatch(revalidateContacts());
        dispatch(deleteObsoleteOfferDrafts());
      } else if (message.type === 'unauthorized') {
        // The 401 response to this refetch ends the session.
        dispatch(api.util.invalidateTags(['Account']));
      } else if (message.jobId || message.requestId) {
        dispatch(api.util.invalidateTags(getEventTags(message)));
      }
    };
    return socketClient.subscribe(handleMessage);
  }, [dispatch, socketClient]);

  useEffect(() => {
    if (hasNetwork) {
      socketClient.connect(token);
    }
    return () => socketClient.disconnect();
  }, [hasNetwork, socketClient, token]);

  // The system can drop a suspended app's connection without a close event.
  useForegroundListener(() => socketClient.connect(token));
};
