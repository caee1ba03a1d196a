import {AxiosError} from 'axios';

import {accountRoutes, publicRoutes} from './accountRoutes';
import {FakeDatabase} from './FakeDatabase';
import {jobRoutes} from './jobRoutes';
import {materialRoutes} from './materialRoutes';
import {assertCondition, HttpError} from './responses';

const HANDLERS = {...publicRoutes, ...accountRoutes, ...jobRoutes, ...materialRoutes};

export const ROUTES = Object.keys(HANDLERS);

const matchRoute = (route, requestLine) =>
  requestLine.match(`^${route.replace(/\{\w+\}/, '([^/]+)')}$`);

const parseRequest = (config, routes) => {
  const requestLine = `${config.method.toUpperCase()} ${config.url}`;
  const route = routes.find(candidate => matchRoute(candidate, requestLine)) ?? requestLine;
  return {
    route,
    pathId: matchRoute(route, requestLine)[1],
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.get('Authorization')?.replace('Bearer ', ''),
    idempotencyKey: config.headers.get('Idempotency-Key') ?? null,
  };
};

const applyTimeout = (promise, timeoutMs) =>
  new Promise((resolve, reject) => {
    const timeoutError = new AxiosError(`timeout of ${timeoutMs} ms exceeded`, AxiosError.ETIMEDOUT);
    const timer = setTimeout(() => reject(timeoutError), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });

const copyAsJson = value => JSON.parse(JSON.stringify(value));

export const throwNetworkError = () => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
};

/**
 * An in-memory API behind an axios adapter. A route is a method and a path of `server/openapi.json`,
 * such as `POST /jobs/{id}/hire`. Each override returns a function that restores its route.
 */
export class FakeServer {
  database = new FakeDatabase();
  requests = [];
  #overrides = new Map();

  httpAdapter = async config => {
    const request = parseRequest(config, [...ROUTES, ...this.#overrides.keys()]);
    this.requests.push(request);
    const result = await applyTimeout(this.#dispatchRequest(request), config.timeout);
    const response = {status: 200, data: '', headers: {}, config, ...result};
    if (!config.validateStatus(response.status)) {
      const message = `${request.route} failed with status ${response.status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, request, response);
    }
    return response;
  };

  listRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  /** `override(handleRequest, request)` returns the response; `handleRequest()` gives the usual one. */
  overrideRoute(route, override) {
    this.#overrides.set(route, override);
    return () => this.#overrides.delete(route);
  }

  /** @param {{status?: number, data?: object, headers?: object}} response */
  stubResponse(route, response) {
    return this.overrideRoute(route, () => response);
  }

  /** The request does not reach the server. */
  failRequest(route) {
    return this.overrideRoute(route, throwNetworkError);
  }

  /** The server handles the request, and its response is lost. */
  dropResponse(route) {
    return this.overrideRoute(route, handleRequest => {
      handleRequest();
      throwNetworkError();
    });
  }

  /** The server handles the request at once. Its response arrives when the route is restored. */
  holdResponse(route) {
    const deliveries = [];
    const restoreRoute = this.overrideRoute(route, handleRequest => {
      const response = handleRequest();
      return new Promise(resolve => deliveries.push(() => resolve(response)));
    });
    return () => {
      restoreRoute();
      deliveries.forEach(deliverResponse => deliverResponse());
    };
  }

  async #dispatchRequest(request) {
    const handleRequest = () => this.#handleRequest(request);
    const override = this.#overrides.get(request.route);
    return override ? override(handleRequest, request) : handleRequest();
  }

  #handleRequest(request) {
    const user = this.database.usersByToken.get(request.token);
    try {
      assertCondition(request.route in HANDLERS, 501, 'internal_error');
      assertCondition(user || request.route in publicRoutes, 401, 'unauthorized');
      // The store freezes what it receives, so it must not receive the rows themselves.
      return copyAsJson(HANDLERS[request.route]({...request, user, database: this.database}));
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      throw error;
    }
  }
}
