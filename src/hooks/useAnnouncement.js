import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak each new `message`. The `alert` role alone is silent on a phone. */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
