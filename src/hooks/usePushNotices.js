import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {usePlatform} from '~context/PlatformContext';
import {showToast} from '~redux/toastSlice';
import {describeNotice, i18n} from '~translations';
import {useOpenPost} from './useOpenPost';

/**
 * Shows each push notice, as a toast in the foreground and as a system notification otherwise.
 * Returns this installation's push token once it is registered.
 */
export const usePushNotices = () => {
  const openPost = useOpenPost();
  const dispatch = useDispatch();
  const {pushService} = usePlatform();
  const [pushToken, setPushToken] = useState(null);

  useEffect(() => {
    pushService.register().then(setPushToken);
  }, [pushService]);

  useEffect(() => pushService.onPress(openPost), [openPost, pushService]);

  useEffect(() => {
    const showNotice = notice => {
      const {title, body, target, icon, tone} = describeNotice(notice);
      if (AppState.currentState === 'active') {
        dispatch(showToast({title, body, target, icon, tone}));
      } else {
        pushService.display({title, body, target, channelName: i18n.t('notifications.title')});
      }
    };
    return pushService.onMessage(showNotice);
  }, [dispatch, pushService]);

  return pushToken;
};
