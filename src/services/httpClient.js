import axios from 'axios';
import {setServerReachable} from '~redux/connectivitySlice';
import {expireSession} from '~redux/sessionActions';

const REQUEST_TIMEOUT_MS = 15_000;

/** @typedef {{code: string, status?: number, retryAfterSeconds?: number}} ApiError */

export const createHttpClient = ({apiUrl, httpAdapter}) =>
  axios.create({baseURL: apiUrl, adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS});

export const createAuthHeaders = token => (token ? {Authorization: `Bearer ${token}`} : {});

/** @returns {ApiError} */
const createApiError = response => {
  if (!response) {
    return {code: 'network_error'};
  }
  const {status, data, headers} = response;
  const retryAfterSeconds = status === 429 ? Number(headers['retry-after']) : undefined;
  return {code: data?.error ?? 'internal_error', status, retryAfterSeconds};
};

const sendRequest = async (httpClient, config) => {
  try {
    const {data, status} = await httpClient.request(config);
    return {data, meta: {status}};
  } catch (error) {
    return {error: createApiError(error.response)};
  }
};

/** The base query of every endpoint. `config` is an axios request config. */
export const executeQuery = async (config, {dispatch, getState, extra, signal, type}) => {
  const {token} = getState().session;
  const headers = {...config.headers, ...createAuthHeaders(token)};
  const result = await sendRequest(extra.httpClient, {...config, headers, signal});

  // A response to a previous session must not reach the current account's state.
  if (signal.aborted || getState().session.token !== token) {
    return {error: {code: 'unauthorized'}};
  }

  const status = result.error?.status;
  dispatch(setServerReachable(!result.error || status < 500));
  if (status === 401 && token) {
    dispatch(expireSession());
  }
  // RTK Query keeps cached data after an error. Null overwrites it, so that a revoked contact is
  // removed from the cache and from storage.
  if (type === 'query' && (status === 403 || status === 404)) {
    return {data: null};
  }
  return result;
};
