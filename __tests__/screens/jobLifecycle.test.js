import {screen} from '@testing-library/react-native';

import {createFakeLinks} from '../../dev/fakes/systemFakes';
import {
  ADDRESS,
  createClient,
  createHiredJob,
  createJob,
  createMediaKey,
  createPro,
  emitSocketMessage,
  fillField,
  getButton,
  getField,
  getHeading,
  JOB_INPUT,
  listRequestBodies,
  openOwnJob,
  platform,
  pressAndroidBack,
  pressButton,
  pressControl,
  readStorageText,
  renderApp,
  restartApp,
  server,
  setConnected,
  startJobPost,
} from '../support';

describe('Post again', () => {
  let expiredJob;

  const openExpiredJobWithDraft = async () => {
    await pressButton('Back');
    await startJobPost();
    await fillField('Title', 'Unsent title');
    await pressButton('Back');
    await pressButton(expiredJob.title);
  };

  beforeEach(async () => {
    const photoKeys = [createMediaKey('jpg')];
    expiredJob = createJob(createClient(), {status: 'expired', budgetMax: 400, photoKeys});
    await openOwnJob(expiredJob);
  });

  test('publishes a copy without uploading its photos again', async () => {
    await pressButton('Post again');
    await pressButton('Publish');

    expect(listRequestBodies('POST /jobs')).toMatchObject([
      {...JOB_INPUT, budgetMax: 400, photoKeys: expiredJob.photoKeys},
    ]);
    expect(server.listRequests('POST /media')).toEqual([]);
  });

  test('asks before it replaces an unsent draft', async () => {
    await openExpiredJobWithDraft();

    await pressButton('Post again');

    expect(getHeading('Replace your draft?')).toBeOnTheScreen();
    expect(readStorageText()).toContain('Unsent title');
  });

  test('replaces the draft once that is confirmed', async () => {
    await openExpiredJobWithDraft();

    await pressButton('Post again');
    await pressButton('Replace draft');

    expect(getField('Title')).toHaveDisplayValue(expiredJob.title);
  });
});

describe('Android back on the edit form', () => {
  beforeEach(async () => {
    await openOwnJob(createJob());
    await pressButton('Job options');
    await pressButton('Edit job');
  });

  test('leaves at once without changes', async () => {
    await pressAndroidBack();

    expect(getHeading('Your job')).toBeOnTheScreen();
  });

  test('keeps the changes when the user continues editing', async () => {
    await fillField('Title', 'Blocked drain');

    await pressAndroidBack();
    await pressButton('Keep editing');

    expect(getField('Title')).toHaveDisplayValue('Blocked drain');
  });

  test('leaves without saving when the user discards the changes', async () => {
    await fillField('Title', 'Blocked drain');

    await pressAndroidBack();
    await pressButton('Discard changes');

    expect(screen.getByText('Leaking sink')).toBeOnTheScreen();
    expect(server.listRequests('PUT /jobs/{id}')).toEqual([]);
  });
});

describe('a review', () => {
  let job;

  beforeEach(async () => {
    job = createHiredJob();
    job.status = 'completed';
    await openOwnJob(job);
    await pressButton('Leave a review');
  });

  test('is sent for its job', async () => {
    await pressControl('radio', '4 stars');
    await fillField('Comment', 'Tidy work');

    await pressButton('Send review');

    expect(job.review).toEqual({stars: 4, comment: 'Tidy work'});
    expect(screen.getByText('Your review')).toBeOnTheScreen();
  });

  test('needs stars', async () => {
    await pressButton('Send review');

    expect(screen.getByRole('alert', {name: 'Choose from 1 to 5 stars.'})).toBeOnTheScreen();
  });

  test('keeps its comment for later', async () => {
    await fillField('Comment', 'Tidy work');

    await pressButton('Later');
    await pressButton('Leave a review');

    expect(getField('Comment')).toHaveDisplayValue('Tidy work');
  });
});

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
    await setConnected(false);

    await restartApp();
    await pressControl('tab', 'My Quotes');

    expect(screen.getByText(ADDRESS.addressText)).toBeOnTheScreen();
    expect(getButton('Call +971 50 123 4567')).toBeOnTheScreen();
  });

  test('leaves the storage when the job is cancelled', async () => {
    await renderApp({user: pro});
    job.status = 'cancelled';

    await emitSocketMessage({type: 'job.cancelled', jobId: job.id});

    expectNoStoredContact();
  });

  test('leaves the storage when the job was cancelled while the app was closed', async () => {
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
