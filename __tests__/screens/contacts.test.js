import {screen} from '@testing-library/react-native';

import {createFakeLinks} from '../../dev/fakes/systemFakes';
import {
  ADDRESS,
  createClient,
  createHiredJob,
  createPro,
  createReply,
  createRequest,
  createShop,
  emitSocketMessage,
  getButton,
  platform,
  pressButton,
  pressControl,
  readStorageText,
  renderApp,
  restartApp,
  server,
  setNetworkConnected,
} from '../support';

describe("a hired pro's copy of the contact", () => {
  let client;
  let pro;
  let job;

  const expectNoStoredContact = () => {
    expect(readStorageText()).not.toContain(client.phone);
    expect(readStorageText()).not.toContain(ADDRESS.addressText);
  };

  beforeEach(() => {
    client = createClient({phone: '+971501234567'});
    pro = createPro();
    job = createHiredJob({client, pro});
  });

  test('is available offline, although the pro never opened it', async () => {
    await renderApp({user: pro});
    await setNetworkConnected(false);

    await restartApp();
    await pressControl('tab', 'My Quotes');

    expect(screen.getByText(ADDRESS.addressText)).toBeOnTheScreen();
    expect(getButton('Call +971 50 123 4567')).toBeOnTheScreen();
  });

  test('is removed from storage when the job is cancelled', async () => {
    await renderApp({user: pro});
    job.status = 'cancelled';

    await emitSocketMessage({type: 'job.cancelled', jobId: job.id});

    expectNoStoredContact();
  });

  test('is removed from storage when the job was cancelled while the app was closed', async () => {
    await renderApp({user: pro});
    job.status = 'cancelled';

    await restartApp();
    await emitSocketMessage({type: 'ready'});

    expectNoStoredContact();
  });

  test('opens directions to the exact location', async () => {
    await renderApp({user: pro});
    await pressControl('tab', 'My Quotes');

    await pressButton('Directions');

    expect(platform.links.openedLinks).toEqual([`geo:${ADDRESS.exactLat},${ADDRESS.exactLng}`]);
  });

  test('explains a link that no installed app opens', async () => {
    await renderApp({user: pro, links: createFakeLinks({hasHandler: false})});
    await pressControl('tab', 'My Quotes');

    await pressButton('Directions');

    expect(screen.getByText('This phone has no app that can open it')).toBeOnTheScreen();
  });
});

test('a hire that arrives while the feed is open stores the contact', async () => {
  const pro = createPro();
  await renderApp({user: pro});
  const job = createHiredJob({pro});

  await emitSocketMessage({type: 'job.hired', jobId: job.id});

  expect(readStorageText()).toContain(ADDRESS.addressText);
});

describe("an accepted shop's copy of the contact", () => {
  let request;

  beforeEach(async () => {
    const shop = createShop();
    request = createRequest();
    server.database.acceptReply(request, createReply(request, shop).id);
    await renderApp({user: shop});
    await pressControl('tab', 'My Replies');
    await pressButton('Cement');
  });

  test("is shown on the request's screen", () => {
    expect(screen.getByText(ADDRESS.addressText)).toBeOnTheScreen();
  });

  test('is removed from the screen and from storage when the request is closed', async () => {
    request.status = 'closed';

    await emitSocketMessage({type: 'request.closed', requestId: request.id});

    expect(screen.queryByText(ADDRESS.addressText)).toBeNull();
    expect(readStorageText()).not.toContain(ADDRESS.addressText);
  });
});
