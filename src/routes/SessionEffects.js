import {useAccountSync} from '~hooks/useAccountSync';
import {useLiveUpdates} from '~hooks/useLiveUpdates';
import {usePushNotices} from '~hooks/usePushNotices';

/** Mounts the hooks that run for the whole of a signed-in session. */
export const SessionEffects = () => {
  const pushToken = usePushNotices();
  useAccountSync(pushToken);
  useLiveUpdates();
  return null;
};
