import axios from 'axios';

import {SIGN_IN_CODE} from '../../dev/fakes/server/accountRoutes';
import {ROUTES} from '../../dev/fakes/server/FakeServer';
import {
  ADDRESS,
  createClient,
  createHiredJob,
  createJob,
  createPro,
  createQuote,
  createReply,
  createRequest,
  createShop,
  JOB_INPUT,
  REQUEST_INPUT,
} from '../support/fixtures';
import {listResponseErrors} from '../support/openApi';
import {server} from '../support/server';

let rows;

const sendRequest = (route, {user, id, body, query}) => {
  const [method, path] = route.split(' ');
  server.database.usersByToken.set('test-token', user);
  return axios.request({
    adapter: server.httpAdapter,
    method,
    url: path.replace(/\{\w+\}/, id),
    data: body,
    params: query,
    headers: {Authorization: 'Bearer test-token'},
    timeout: 15_000,
    validateStatus: () => true,
  });
};

const createUploadBody = () => {
  const body = new FormData();
  body.append('file', new File([], 'voice.m4a', {type: 'audio/mp4'}));
  return body;
};

beforeEach(() => {
  const [client, pro, shop] = [createClient(), createPro(), createShop()];
  const job = createJob(client);
  const request = createRequest(client);
  const completedJob = Object.assign(createHiredJob({client, pro}), {status: 'completed'});
  const acceptedRequest = createRequest(client);
  server.database.acceptReply(acceptedRequest, createReply(acceptedRequest, shop).id);
  const quote = createQuote(job, pro);
  const reply = createReply(request, shop);
  rows = {client, pro, shop, job, quote, completedJob, request, reply, acceptedRequest};
});

const VALID_REQUESTS = {
  'GET /config': () => ({}),
  'POST /auth/request': ({pro}) => ({body: {phone: pro.phone}}),
  'POST /auth/verify': () => ({body: {phone: '+971501234567', code: SIGN_IN_CODE}}),
  'POST /auth/logout': ({pro}) => ({user: pro}),
  'GET /me': ({pro}) => ({user: pro}),
  'PATCH /me': ({shop}) => ({user: shop, body: {language: 'ur'}}),
  'DELETE /me': ({pro}) => ({user: pro}),
  'PUT /me/profile': ({client}) => ({
    user: client,
    body: {role: 'client', displayName: 'Omar', baseLat: 25, baseLng: 55},
  }),
  'POST /media': ({pro}) => ({user: pro, body: createUploadBody()}),
  'POST /jobs': ({client}) => ({user: client, body: JOB_INPUT}),
  'GET /jobs': ({client}) => ({user: client}),
  'GET /jobs/{id}': ({client, job}) => ({user: client, id: job.id}),
  'PUT /jobs/{id}': ({client}) => ({user: client, id: createJob(client).id, body: JOB_INPUT}),
  'GET /feed': ({pro}) => ({user: pro}),
  'GET /feed/{jobId}': ({pro, job}) => ({user: pro, id: job.id}),
  'POST /jobs/{id}/quotes': ({pro, job}) => ({user: pro, id: job.id, body: {price: 300, days: 2}}),
  'GET /jobs/{id}/quotes': ({client, job}) => ({user: client, id: job.id}),
  'GET /quotes': ({pro}) => ({user: pro, query: {status: 'sent'}}),
  'POST /jobs/{id}/hire': ({client, job, quote}) => ({
    user: client,
    id: job.id,
    body: {quoteId: quote.id},
  }),
  'GET /jobs/{id}/contact': ({pro, completedJob}) => ({user: pro, id: completedJob.id}),
  'POST /reviews': ({client, completedJob}) => ({
    user: client,
    body: {jobId: completedJob.id, stars: 4},
  }),
  'POST /requests': ({client}) => ({user: client, body: REQUEST_INPUT}),
  'GET /requests': ({client}) => ({user: client}),
  'GET /requests/{id}': ({client, request}) => ({user: client, id: request.id}),
  'GET /inbox': ({shop}) => ({user: shop}),
  'GET /inbox/{requestId}': ({shop, request}) => ({user: shop, id: request.id}),
  'POST /requests/{id}/replies': ({shop, request}) => ({
    user: shop,
    id: request.id,
    body: {totalPrice: 850, deliveryHours: 4},
  }),
  'GET /requests/{id}/replies': ({client, request}) => ({user: client, id: request.id}),
  'GET /replies': ({shop}) => ({user: shop, query: {status: 'sent'}}),
  'POST /requests/{id}/accept': ({client, request, reply}) => ({
    user: client,
    id: request.id,
    body: {replyId: reply.id},
  }),
  'GET /requests/{id}/contact': ({shop, acceptedRequest}) => ({user: shop, id: acceptedRequest.id}),
};

const sendValidRequest = (route, overrides) =>
  sendRequest(route, {...VALID_REQUESTS[route](rows), ...overrides});

test.each(ROUTES)('the response of %s matches openapi.json', async route => {
  const response = await sendValidRequest(route);

  expect(response.status).toBeLessThan(300);
  expect(listResponseErrors(route, response)).toEqual([]);
});

test.each([
  ['POST /jobs/{id}/hire', 'job_already_hired'],
  ['POST /requests/{id}/accept', 'request_already_accepted'],
  ['POST /reviews', 'job_already_reviewed'],
])('a second %s responds with 409 %s', async (route, code) => {
  await sendValidRequest(route);

  const response = await sendValidRequest(route);

  expect(response).toMatchObject({status: 409, data: {error: code}});
  expect(listResponseErrors(route, response)).toEqual([]);
});

test.each([
  ['another trade', {trade: 'electrical'}],
  ['a location outside the radius', {exactLat: 25.3}],
])('the feed omits a job with %s', async (_name, fields) => {
  Object.assign(rows.job, fields);

  const response = await sendValidRequest('GET /feed');

  expect(response.data.items).toEqual([]);
});

describe.each([
  ['GET /jobs/{id}/contact', createPro],
  ['GET /requests/{id}/contact', createShop],
])('%s', (route, createProvider) => {
  test('reveals the phone and the address to the chosen provider', async () => {
    const response = await sendValidRequest(route);

    expect(response.data).toMatchObject({
      phone: rows.client.phone,
      addressText: ADDRESS.addressText,
    });
  });

  test('responds with 404 to another provider', async () => {
    const response = await sendValidRequest(route, {user: createProvider()});

    expect(response.status).toBe(404);
  });
});
