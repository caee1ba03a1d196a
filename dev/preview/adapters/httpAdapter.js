import {AxiosError, getAdapter} from 'axios';
import {isConnected} from './connectivity';

const sendRequest = getAdapter('xhr');

/**
 * The browser's transport, which also fails while the offline switch is on.
 *
 * @type {import('axios').AxiosAdapter}
 */
export const httpAdapter = async config => {
  if (!isConnected()) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  return sendRequest(config);
};
