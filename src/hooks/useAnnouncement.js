import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces each new `message` to screen readers, which the native `alert` role does not do. */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
