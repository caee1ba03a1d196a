import {screen} from '@testing-library/react-native';

import {createErrorResponse} from '../../dev/fakes/server/responses';
import {
  advanceTime,
  createClient,
  createJob,
  createPro,
  createQuote,
  createRows,
  emitEvent,
  emitSocketMessage,
  fillField,
  getButton,
  getHeading,
  getRefreshControl,
  getScrollView,
  openOwnJob,
  pressButton,
  pressControl,
  pullToRefresh,
  renderApp,
  restartApp,
  runAndFlush,
  server,
  setAppState,
  setNetworkConnected,
} from '../support';

const OFFLINE_BANNER = /^Offline/;

describe('list states', () => {
  test('shows a skeleton until the first response', async () => {
    server.holdResponse('GET /jobs');

    await renderApp({user: createClient()});

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
  });

  test('an empty job list offers to post a job', async () => {
    await renderApp({user: createClient()});

    expect(getHeading('No jobs yet')).toBeOnTheScreen();
    expect(getButton('Post a job')).toBeEnabled();
  });

  test('an empty feed fills once the pro widens the radius', async () => {
    createJob(createClient(), {exactLat: 25.3});
    await renderApp({user: createPro({radiusKm: 10})});

    await pressButton('Widen your radius');
    await fillField('Radius (km)', '25');
    await pressButton('Save changes');

    expect(screen.getByText('Leaking sink')).toBeOnTheScreen();
  });

  test('a server error shows its translated message', async () => {
    server.stubResponse('GET /jobs', createErrorResponse(503, 'database_unavailable'));

    await renderApp({user: createClient()});

    expect(screen.getByText(/Hirfa is not available right now/)).toBeOnTheScreen();
  });

  test('"Try again" loads a list that failed', async () => {
    createJob();
    const restoreRoute = server.failRequest('GET /feed');
    await renderApp({user: createPro()});
    restoreRoute();

    await pressButton('Try again');

    expect(screen.getByText('Leaking sink')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  const listCursors = () => server.listRequests('GET /feed').map(request => request.query.cursor);
  const scrollToEnd = () => emitEvent(getScrollView(), 'endReached');

  beforeEach(async () => {
    const client = createClient();
    createRows(25, () => createJob(client));
    await renderApp({user: createPro()});
  });

  test('appends the next page at the end of the list', async () => {
    await scrollToEnd();

    expect(getScrollView().props.data).toHaveLength(25);
  });

  test('requests each page once', async () => {
    await scrollToEnd();
    await scrollToEnd();

    expect(listCursors()).toEqual([null, '20']);
  });

  test('keeps the loaded page and offers the next one again when it fails', async () => {
    server.failRequest('GET /feed');

    await scrollToEnd();

    expect(getScrollView().props.data).toHaveLength(20);
    expect(getButton('Show more')).toBeEnabled();
  });

  test('pull-to-refresh requests only the first page', async () => {
    await scrollToEnd();

    await pullToRefresh();

    expect(listCursors()).toEqual([null, '20', null]);
  });
});

describe('a job that was posted after the feed loaded', () => {
  let job;

  beforeEach(async () => {
    await renderApp({user: createPro()});
    job = createJob();
  });

  test.each([
    ['pull-to-refresh', pullToRefresh],
    ['its socket event', () => emitSocketMessage({type: 'job.created', jobId: job.id})],
    ['a socket reconnection', () => emitSocketMessage({type: 'ready'})],
    ['a return to the foreground', () => setAppState('active')],
  ])('appears on %s', async (_name, triggerRefetch) => {
    await triggerRefetch();

    expect(screen.getByText(job.title)).toBeOnTheScreen();
  });

  test('appears when the tab regains focus', async () => {
    await pressControl('tab', 'Profile');
    await pressControl('tab', 'Feed');

    expect(screen.getByText(job.title)).toBeOnTheScreen();
  });

  test('appears although its event arrives during an earlier refetch', async () => {
    const releaseResponse = server.holdResponse('GET /feed');
    await emitSocketMessage({type: 'job.created', jobId: job.id});
    const secondJob = createJob(createClient(), {title: 'Blocked drain'});
    await emitSocketMessage({type: 'job.created', jobId: secondJob.id});

    await runAndFlush(releaseResponse);

    expect(screen.getByText('Blocked drain')).toBeOnTheScreen();
  });
});

test('the refresh indicator spins until the response arrives', async () => {
  await renderApp({user: createPro()});
  const releaseResponse = server.holdResponse('GET /feed');

  await pullToRefresh();
  expect(getRefreshControl().props.refreshing).toBe(true);

  await runAndFlush(releaseResponse);
  expect(getRefreshControl().props.refreshing).toBe(false);
});

describe('a cached list', () => {
  beforeEach(async () => {
    createJob(createClient(), {description: 'It drips all night'});
    await renderApp({user: createPro()});
  });

  test("supplies an item's detail before the detail's response", async () => {
    server.holdResponse('GET /feed/{jobId}');

    await pressButton('Leaking sink');

    expect(screen.getByText('It drips all night')).toBeOnTheScreen();
  });

  test('renders after a restart, before any response', async () => {
    ['GET /config', 'GET /me', 'GET /feed'].forEach(route => server.holdResponse(route));

    await restartApp();

    expect(screen.getByText('Leaking sink')).toBeOnTheScreen();
  });

  test('renders under the Offline banner after a restart without a network', async () => {
    await setNetworkConnected(false);

    await restartApp();

    expect(screen.getByText('Leaking sink')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test('stays under the Offline banner when a request exceeds 15 s', async () => {
    server.holdResponse('GET /feed');
    await pullToRefresh();

    await advanceTime(15_000);

    expect(screen.getByText('Leaking sink')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test('refetches and hides the banner when the network returns', async () => {
    await setNetworkConnected(false);
    createJob(createClient(), {title: 'Blocked drain'});

    await setNetworkConnected(true);

    expect(screen.getByText('Blocked drain')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('retries automatically while the server is unreachable', async () => {
    const restoreFunctions = ['GET /feed', 'GET /me'].map(route => server.failRequest(route));
    await pullToRefresh();
    restoreFunctions.forEach(restoreRoute => restoreRoute());
    createJob(createClient(), {title: 'Blocked drain'});

    await advanceTime(20_000);

    expect(screen.getByText('Blocked drain')).toBeOnTheScreen();
  });
});

test('an opened comparison renders after a restart, before any response', async () => {
  const job = createJob();
  createQuote(job);
  await openOwnJob(job);
  ['GET /jobs', 'GET /jobs/{id}', 'GET /jobs/{id}/quotes'].forEach(route =>
    server.holdResponse(route),
  );

  await restartApp();
  await pressButton(job.title);

  expect(getButton('Hire Imran Khan')).toBeOnTheScreen();
});

test('a job that was cancelled after the feed loaded is shown as unavailable', async () => {
  const job = createJob();
  await renderApp({user: createPro()});
  job.status = 'cancelled';

  await pressButton(job.title);

  expect(getHeading('No longer available')).toBeOnTheScreen();
});
