import {getDeviceState} from '../deviceState';
import {permissions} from './permissions';

export const location = {
  getCurrentPosition: async () => {
    const status = await permissions.getStatus('location');
    if (status !== 'granted') {
      throw new Error(`location permission has status '${status}', expected 'granted'`);
    }
    return getDeviceState('position');
  },
};
