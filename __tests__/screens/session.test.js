import {screen} from '@testing-library/react-native';

import {
  ADDRESS,
  advanceTime,
  createClient,
  createJob,
  createPro,
  createRequest,
  createShop,
  emitSocketMessage,
  fillField,
  getActiveLayer,
  getButton,
  getField,
  getHeading,
  openJobForm,
  platform,
  pressButton,
  pressControl,
  readStorageText,
  renderApp,
  restartApp,
  runAndFlush,
  server,
  setNetworkConnected,
  signIn,
  signOut,
  startJobPost,
} from '../support';

const DRAFT_TITLE = 'Unsent title';

/** `user` is the first account that signed in during the test. */
const expectNoStoredData = user => {
  const [{token}] = server.listRequests('GET /me');
  const values = [token, user.id, user.phone, user.displayName, ADDRESS.district, DRAFT_TITLE];
  expect(values.filter(value => readStorageText().includes(value))).toEqual([]);
  expect(platform.draftFiles.files.size).toBe(0);
};

describe('with a cached job and a draft', () => {
  let client;

  beforeEach(async () => {
    client = createClient();
    createJob(client);
    await openJobForm({user: client});
    await fillField('Title', DRAFT_TITLE);
    await pressButton('Gallery');
  });

  describe('sign-out', () => {
    beforeEach(() => pressButton('Back'));

    test('clears the storage and the draft files', async () => {
      await signOut();

      expectNoStoredData(client);
    });

    test('clears the local data while the server is unreachable', async () => {
      await setNetworkConnected(false);

      await signOut();

      expectNoStoredData(client);
    });
  });

  describe('an expired session', () => {
    beforeEach(async () => {
      server.database.usersByToken.clear();
      await emitSocketMessage({type: 'unauthorized'});
    });

    test('leads to sign-in with an explanation', () => {
      expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
    });

    test('keeps the draft for the same user, through a restart', async () => {
      await restartApp();
      await signIn(client);
      await startJobPost();

      expect(getField('Title')).toHaveDisplayValue(DRAFT_TITLE);
      expect(platform.draftFiles.files.size).toBe(1);
    });

    test('discards the draft when another user signs in', async () => {
      await signIn(createClient({displayName: 'Omar Nasser'}));

      expectNoStoredData(client);
    });
  });
});

test('sign-out revokes the server session', async () => {
  await renderApp({user: createClient()});

  await signOut();

  expect(server.database.usersByToken.size).toBe(0);
});

test('sign-out disconnects the socket', async () => {
  await renderApp({user: createClient()});

  await signOut();

  expect(platform.socketClient.token).toBeNull();
});

test('sign-out unregisters the push token', async () => {
  await renderApp({user: createClient()});

  await signOut();

  expect(platform.pushService.isRegistered).toBe(false);
});

test('sign-out clears the downloaded photos', async () => {
  const clearImageCache = jest.fn(async () => {});
  await renderApp({user: createClient(), clearImageCache});

  await signOut();

  expect(clearImageCache).toHaveBeenCalledTimes(1);
});

describe('a late response to the previous account', () => {
  test.each(['GET /jobs', 'GET /me', 'PATCH /me'])('is discarded: %s', async route => {
    const previousClient = createClient();
    createJob(previousClient);
    const releaseResponse = server.holdResponse(route);
    await renderApp({user: previousClient});
    await signOut();
    // The next account's requests are not held.
    server.overrideRoute(route, handleRequest => handleRequest());
    await signIn(createClient({displayName: 'Omar Nasser'}));

    await runAndFlush(releaseResponse);

    expect(getHeading('No jobs yet')).toBeOnTheScreen();
    expectNoStoredData(previousClient);
  });

  test('does not end the new session with its 401', async () => {
    await renderApp({user: createClient()});
    await pressButton('Settings');
    server.database.usersByToken.clear();
    const releaseResponse = server.holdResponse('PATCH /me');
    await pressControl('switch', 'New prices');
    await emitSocketMessage({type: 'unauthorized'});
    await signIn(createClient());

    await runAndFlush(releaseResponse);

    expect(getHeading('My Jobs')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  const openConfirmation = async user => {
    await renderApp({user});
    await pressButton('Settings');
    await pressButton('Delete account');
  };

  describe.each([
    {role: 'client', createAccount: createClient, consequence: /jobs are cancelled/},
    {role: 'pro', createAccount: createPro, consequence: /quotes are withdrawn/},
    {role: 'shop', createAccount: createShop, consequence: /replies are withdrawn/},
  ])('of a $role', ({createAccount, consequence}) => {
    test('names the consequences first', async () => {
      await openConfirmation(createAccount());

      expect(screen.getByText(consequence)).toBeOnTheScreen();
      expect(server.listRequests('DELETE /me')).toEqual([]);
    });

    test('ends the session without leaving local data', async () => {
      // A copy, since the server erases the fields of its row.
      const user = {...createAccount()};
      createJob();
      createRequest();
      await openConfirmation(user);

      await pressButton('Delete my account');

      expect(server.listRequests('DELETE /me')).toHaveLength(1);
      expect(getButton('Sign in with your phone')).toBeOnTheScreen();
      expectNoStoredData(user);
    });
  });

  test('keeps the session and the socket when the request fails', async () => {
    server.failRequest('DELETE /me');
    await openConfirmation(createClient());

    await pressButton('Delete my account');

    expect(getActiveLayer().getByText(/We could not reach Hirfa/)).toBeOnTheScreen();
    expect(server.database.usersByToken.has(platform.socketClient.token)).toBe(true);
  });
});

test('sign-out waits at most 5 seconds for a stalled connection', async () => {
  await renderApp({user: createClient()});
  server.holdResponse('POST /auth/logout');
  await signOut();

  await advanceTime(5000);

  expect(getButton('Sign in with your phone')).toBeOnTheScreen();
});
