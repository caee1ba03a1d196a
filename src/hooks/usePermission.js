import {useEffect, useState} from 'react';
import {usePlatform} from '~context/PlatformContext';
import {useForegroundListener} from './useAppStateListener';

/** @param {import('~context/platformTypes').PermissionName} name */
export const usePermission = name => {
  const {permissions} = usePlatform();
  const [isDenied, setIsDenied] = useState(false);
  const [foregroundCount, setForegroundCount] = useState(0);

  // The user may have changed the permission in the system settings.
  useForegroundListener(() => setForegroundCount(foregroundCount + 1));

  useEffect(() => {
    permissions.getStatus(name).then(status => setIsDenied(status === 'denied'));
  }, [foregroundCount, name, permissions]);

  /** Resolves with true if the permission is granted. */
  const requestPermission = async () => {
    const status = await permissions.requestPermission(name);
    setIsDenied(status === 'denied');
    return status === 'granted';
  };

  return {isDenied, requestPermission};
};
