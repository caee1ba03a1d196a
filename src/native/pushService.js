import notifee, {AndroidImportance, AuthorizationStatus} from '@notifee/react-native';
import {nanoid} from '@reduxjs/toolkit';
import {Platform} from 'react-native';

import {observeNotificationPresses} from './notificationPresses';

const TOKEN_STORAGE_KEY = 'pushToken';
const TOKEN_LENGTH = 32;
const CHANNEL_ID = 'updates';

/** Notifee throws for a null or undefined value in `data`. */
const convertToNotificationData = target => {
  const entries = Object.entries(target).filter(([, id]) => Boolean(id));
  return Object.fromEntries(entries);
};

/** On Android, Notifee parses `title` and `body` as HTML, and both can contain users' text. */
const escapeText = text =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

const displayNotice = async ({title, body, channelName, target}) => {
  // iOS can reject `displayNotification` after a denial.
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return;
  }
  // For an existing id, `createChannel` updates the name, which then follows the app's language.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    title: escapeText(title),
    body: escapeText(body),
    data: convertToNotificationData(target),
    android: {channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
    ios: {sound: 'default'},
  });
};

/**
 * Receives notices over the app's WebSocket and displays them as local notifications.
 *
 * @param {Pick<import('~context/platformTypes').Platform, 'socketClient' | 'storage'>} dependencies
 * @returns {import('~context/platformTypes').PushService}
 */
export const createPushService = ({socketClient, storage}) => {
  const presses = observeNotificationPresses();
  let pushToken = null;

  return {
    register: async () => {
      const storedToken = await storage.getItem(TOKEN_STORAGE_KEY);
      const token = pushToken ?? storedToken ?? nanoid(TOKEN_LENGTH);
      pushToken = token;
      await storage.setItem(TOKEN_STORAGE_KEY, token);
      await notifee.requestPermission();
      return token;
    },
    unregister: async () => {
      pushToken = null;
      await storage.removeItem(TOKEN_STORAGE_KEY);
      await notifee.cancelDisplayedNotifications();
    },
    onMessage: listener =>
      socketClient.subscribe(message => {
        if (message.type === 'push' && message.pushToken === pushToken) {
          listener(message.notice);
        }
      }),
    display: displayNotice,
    onPress: presses.subscribe,
  };
};
