import notifee, {EventType} from '@notifee/react-native';

/**
 * Merges Notifee's three sources of presses (foreground event, background event and initial
 * notification) and reports each notification once. Call it before the first render: Android can
 * deliver a background event while no component is mounted.
 */
export const observeNotificationPresses = () => {
  const listeners = new Set();
  const reportedIds = new Set();
  let pendingTarget = null;

  const deliverPendingTarget = () => {
    if (pendingTarget && listeners.size > 0) {
      const target = pendingTarget;
      pendingTarget = null;
      listeners.forEach(listener => listener(target));
    }
  };

  const reportPress = notification => {
    if (!reportedIds.has(notification.id)) {
      reportedIds.add(notification.id);
      pendingTarget = notification.data;
      deliverPendingTarget();
    }
  };

  // Notifee requires the background handler to return a promise.
  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  };

  const reportInitialNotification = async () => {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress) {
      reportPress(initialPress.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribe: listener => {
      listeners.add(listener);
      deliverPendingTarget();
      reportInitialNotification();
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
