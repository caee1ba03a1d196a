import {useAccountSync} from '~hooks/useAccountSync';
import {useLiveUpdates} from '~hooks/useLiveUpdates';
import {usePushNotices} from '~hooks/usePushNotices';

/** Runs what a signed-in account needs on every screen. */
export const SessionEffects = () => {
  const pushToken = usePushNotices();
  useAccountSync(pushToken);
  useLiveUpdates();
  return null;
};
