import {getDeviceState, setDeviceState} from '../deviceState';

/**
 * A request is granted unless the permission's switch in the dev panel is off.
 *
 * @type {import('~context/platformTypes').Permissions}
 */
export const permissions = {
  getStatus: async name => getDeviceState(`${name}Permission`),
  requestPermission: async name => {
    const stateName = `${name}Permission`;
    if (getDeviceState(stateName) === 'undetermined') {
      setDeviceState(stateName, 'granted');
    }
    return getDeviceState(stateName);
  },
};
