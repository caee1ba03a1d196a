import {FakeServer} from '../../dev/fakes/server/FakeServer';
import {listRequestErrors} from './openApi';

/** @type {FakeServer} The current test's server. */
export let server;

beforeEach(() => {
  server = new FakeServer();
});

// Every body that a test sends must be one that the real server accepts.
afterEach(() => {
  expect(server.requests.flatMap(listRequestErrors)).toEqual([]);
});

export const listRequestBodies = route => server.listRequests(route).map(request => request.body);
