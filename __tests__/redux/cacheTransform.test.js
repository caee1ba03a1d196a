import {
  MAX_PERSISTED_CHARACTER_COUNT,
  MAX_PERSISTED_PAGE_COUNT,
  MAX_PERSISTED_QUERY_COUNT,
} from '~redux/cacheTransform';
import {api} from '~services/api';
import {jobsApi} from '~services/jobsApi';

import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {createErrorResponse} from '../../dev/fakes/server/responses';
import {createClient, createJob, createRows} from '../support/fixtures';
import {server} from '../support/server';
import {openStore, seedSession} from '../support/store';

const {getJob, listJobs} = jobsApi.endpoints;

let platform;
let client;
let store;
let persistor;

const restartStore = async () => {
  await persistor.flush();
  ({store, persistor} = await openStore(platform));
};

const fetchJob = job => store.dispatch(getJob.initiate(job.id, {forceRefetch: true}));

const selectJob = job => getJob.select(job.id)(store.getState()).data;

/** Creates and fetches `jobCount` jobs, one per millisecond. */
const fetchNewJobs = async (jobCount, fields) => {
  const jobs = createRows(jobCount, () => createJob(client, fields));
  for (const job of jobs) {
    jest.setSystemTime(Date.now() + 1);
    await fetchJob(job);
  }
  return jobs;
};

beforeEach(async () => {
  jest.useFakeTimers();
  client = createClient();
  platform = createFakePlatform({httpAdapter: server.httpAdapter});
  await seedSession(platform, client);
  ({store, persistor} = await openStore(platform));
});

describe('the persisted cache is bounded', () => {
  test('by query count, without the least recently fetched entry', async () => {
    const [oldestJob, ...otherJobs] = await fetchNewJobs(MAX_PERSISTED_QUERY_COUNT + 1);

    await restartStore();

    expect(selectJob(oldestJob)).toBeUndefined();
    expect(otherJobs.filter(selectJob)).toHaveLength(MAX_PERSISTED_QUERY_COUNT);
  });

  test('by size', async () => {
    const description = 'x'.repeat(MAX_PERSISTED_CHARACTER_COUNT * 0.4);
    const jobs = await fetchNewJobs(3, {description});

    await restartStore();

    expect(jobs.map(job => Boolean(selectJob(job)))).toEqual([false, true, true]);
  });

  test('by the page count of a list', async () => {
    createRows(100, () => createJob(client));
    for (let pageIndex = 0; pageIndex <= MAX_PERSISTED_PAGE_COUNT; pageIndex += 1) {
      await store.dispatch(listJobs.initiate(undefined, {direction: 'forward'}));
    }

    await restartStore();

    const {pages, pageParams} = listJobs.select()(store.getState()).data;
    expect(pages).toHaveLength(MAX_PERSISTED_PAGE_COUNT);
    expect(pageParams).toHaveLength(MAX_PERSISTED_PAGE_COUNT);
  });
});

describe('a cached entry', () => {
  let job;

  beforeEach(async () => {
    [job] = await fetchNewJobs(1);
  });

  test('survives a restart during its refetch', async () => {
    server.holdResponse('GET /jobs/{id}');
    fetchJob(job);
    await jest.advanceTimersByTimeAsync(1);

    await restartStore();

    expect(selectJob(job)).toMatchObject({title: job.title});
  });

  test('survives a day without a subscriber', async () => {
    await restartStore();

    await jest.advanceTimersByTimeAsync(24 * 60 * 60 * 1000);

    expect(selectJob(job)).toMatchObject({title: job.title});
  });

  test.each([
    ['a network error', route => server.failRequest(route)],
    [
      'a 503',
      route => server.stubResponse(route, createErrorResponse(503, 'database_unavailable')),
    ],
    ["a proxy's 502 page", route => server.stubResponse(route, {status: 502, data: '<html>'})],
  ])('survives %s', async (_name, overrideRoute) => {
    overrideRoute('GET /jobs/{id}');
    await fetchJob(job);

    await restartStore();

    expect(selectJob(job)).toMatchObject({title: job.title});
  });

  test.each([
    [403, 'wrong_role'],
    [404, 'not_found'],
  ])('is evicted from memory and storage by a %i', async (status, code) => {
    server.stubResponse('GET /jobs/{id}', createErrorResponse(status, code));

    await fetchJob(job);
    await persistor.flush();

    expect(selectJob(job)).toBeNull();
    expect(platform.storage.items.get('persist:api')).not.toContain(job.addressText);
  });

  test('keeps its tags through a restart', async () => {
    await restartStore();

    const entries = api.util.selectInvalidatedBy(store.getState(), [{type: 'Job', id: job.id}]);

    expect(entries).toMatchObject([{endpointName: 'getJob', originalArgs: job.id}]);
  });
});
