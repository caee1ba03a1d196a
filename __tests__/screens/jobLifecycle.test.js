import {screen} from '@testing-library/react-native';

import {createErrorResponse} from '../../dev/fakes/server/responses';
import {
  createClient,
  createHiredJob,
  createJob,
  createMediaKey,
  createQuote,
  createRequest,
  emitSocketMessage,
  fillField,
  getButton,
  getField,
  getHeading,
  JOB_INPUT,
  listRequestBodies,
  openOwnJob,
  openOwnRequest,
  pressAndroidBack,
  pressButton,
  pressControl,
  queryButton,
  queryTopModal,
  readStorageText,
  REQUEST_INPUT,
  server,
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

test('Post again publishes a copy of a closed material request', async () => {
  await openOwnRequest(createRequest(createClient(), {status: 'closed'}));

  await pressButton('Post again');
  await pressButton('Publish');

  expect(listRequestBodies('POST /requests')).toMatchObject([REQUEST_INPUT]);
});

test('Post again does not copy a needed-by date that has passed', async () => {
  await openOwnRequest(createRequest(createClient(), {status: 'expired', neededBy: '2020-01-01'}));

  await pressButton('Post again');
  await pressButton('Publish');

  expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
});

test('the hire sheet closes when an event confirms a hire whose response was lost', async () => {
  const job = createJob();
  createQuote(job);
  await openOwnJob(job);
  server.dropResponse('POST /jobs/{id}/hire');
  await pressButton('Hire Imran Khan');
  await pressButton('Hire and share contacts');

  await emitSocketMessage({type: 'job.hired', jobId: job.id});

  expect(queryTopModal()).toBeNull();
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

  test('does not offer to replace a published job with a material request', async () => {
    await pressControl('radio', 'Building materials');

    expect(screen.queryByText('Ask shops')).toBeNull();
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

test('the cancel sheet does not offer to keep a job that is already cancelled', async () => {
  await openOwnJob(createJob());
  await pressButton('Job options');
  await pressButton('Cancel job');
  server.stubResponse('POST /jobs/{id}/cancel', createErrorResponse(409, 'job_not_open'));

  await pressButton('Cancel job');

  expect(queryButton('Keep it')).toBeNull();
  expect(getButton('See the latest')).toBeOnTheScreen();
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

  test('is discarded when the job already has one', async () => {
    job.review = {stars: 5, comment: null};
    await pressControl('radio', '4 stars');
    await fillField('Comment', 'Tidy work');

    await pressButton('Send review');
    await pressButton('See the latest');

    expect(readStorageText()).not.toContain('Tidy work');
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
