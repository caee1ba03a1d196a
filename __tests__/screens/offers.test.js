import {screen} from '@testing-library/react-native';

import {
  createJob,
  createMediaKey,
  createPro,
  createQuote,
  emitEvent,
  emitSocketMessage,
  fillField,
  getField,
  listRequestBodies,
  openQuoteForm,
  openReplyForm,
  platform,
  pressButton,
  pressControl,
  queryButton,
  readStorageText,
  recordVoiceNote,
  renderApp,
  restartApp,
  runAndFlush,
  server,
} from '../support';

describe('a quote that could not be sent', () => {
  let restoreRoute;

  beforeEach(async () => {
    await openQuoteForm();
    await fillField('Your price', '250');
    await fillField('Note', 'New trap included');
    await recordVoiceNote(20);
    restoreRoute = server.failRequest('POST /jobs/{id}/quotes');
    await pressButton('Send AED 250');
  });

  test('keeps its text and voice note through a restart', async () => {
    await restartApp();
    await pressButton('Send quote');

    expect(getField('Your price')).toHaveDisplayValue('250');
    expect(getField('Note')).toHaveDisplayValue('New trap included');
    expect(screen.getByText('0:20')).toBeOnTheScreen();
  });

  test('is deleted with its voice note once the job has closed', async () => {
    server.database.jobs[0].status = 'cancelled';

    await emitSocketMessage({type: 'ready'});

    expect(readStorageText()).not.toContain('New trap included');
    expect(platform.draftFiles.files.size).toBe(0);
  });

  test('is kept on a reconnection while the job is open', async () => {
    await emitSocketMessage({type: 'ready'});

    expect(readStorageText()).toContain('New trap included');
  });

  test('is kept while the job cannot be fetched', async () => {
    server.failRequest('GET /feed/{jobId}');

    await emitSocketMessage({type: 'ready'});

    expect(readStorageText()).toContain('New trap included');
  });

  test('is sent on a retry without a second upload', async () => {
    restoreRoute();

    await pressButton('Send AED 250');

    const [voiceKey] = server.database.mediaKeys;
    expect(server.database.quotes).toMatchObject([
      {price: 250, note: 'New trap included', voiceKey},
    ]);
    expect(server.listRequests('POST /media')).toHaveLength(1);
  });
});

describe('a quote whose form was left during the upload', () => {
  let releaseResponse;

  beforeEach(async () => {
    await openQuoteForm();
    await fillField('Your price', '25');
    await recordVoiceNote(20);
    releaseResponse = server.holdResponse('POST /media');
    await pressButton('Send AED 25');
    await pressButton('Back');
  });

  test('reports a failure on the current screen', async () => {
    server.failRequest('POST /jobs/{id}/quotes');

    await runAndFlush(releaseResponse);

    expect(screen.getByText('Sending failed')).toBeOnTheScreen();
  });

  test('keeps its voice note for a correction in the reopened form', async () => {
    await pressButton('Send quote');
    await runAndFlush(releaseResponse);
    await fillField('Your price', '250');

    await pressButton('Send AED 250');

    expect(server.database.quotes).toMatchObject([{price: 250, voiceKey: expect.any(String)}]);
  });
});

describe('a sent quote', () => {
  let job;
  let quote;

  beforeEach(async () => {
    const pro = createPro();
    job = createJob();
    quote = createQuote(job, pro, {
      days: 3,
      visitDate: '2027-03-15',
      includesMaterials: false,
      note: 'New trap',
      voiceKey: createMediaKey('m4a'),
    });
    await renderApp({user: pro});
    await pressButton(job.title);
    await pressButton('Edit quote');
  });

  test('keeps its other fields when the price is edited', async () => {
    const {days, visitDate, includesMaterials, note, voiceKey} = quote;
    await fillField('Your price', '300');

    await pressButton('Send AED 300');

    expect(listRequestBodies('POST /jobs/{id}/quotes')).toEqual([
      {price: 300, days, visitDate, includesMaterials, note, voiceKey},
    ]);
  });

  test('takes another visit date from the calendar', async () => {
    await pressControl('radio', '15 Mar');
    await emitEvent(screen.getByTestId('calendar'), 'select', '2027-03-20');
    await pressButton('Done');

    await pressButton('Send AED 250');

    expect(server.database.quotes).toMatchObject([{visitDate: '2027-03-20'}]);
  });

  test('is not sent again with a visit date that has passed', async () => {
    jest.setSystemTime(new Date('2027-03-16T00:30:00+04:00'));

    await pressButton('Send AED 250');

    expect(screen.getByRole('alert', {name: /This date has passed/})).toBeOnTheScreen();
  });

  test('cannot be sent again once the job is cancelled', async () => {
    job.status = 'cancelled';

    await emitSocketMessage({type: 'job.cancelled', jobId: job.id});

    expect(screen.getByText('This job was cancelled.')).toBeOnTheScreen();
    expect(queryButton('Send AED 250')).toBeNull();
  });
});

test('an unsent reply is deleted once the request has closed', async () => {
  await openReplyForm();
  await fillField('Note', 'Unloading included');
  server.database.materialRequests[0].status = 'closed';

  await emitSocketMessage({type: 'ready'});

  expect(readStorageText()).not.toContain('Unloading included');
});

test('a reply warns of a delivery after the needed-by date', async () => {
  await openReplyForm();

  await pressControl('radio', '3 days');

  expect(screen.getByText('This is later than the customer needs it.')).toBeOnTheScreen();
});

describe('My Quotes of a pro with a declined quote', () => {
  let pro;

  beforeEach(() => {
    pro = createPro();
    createQuote(createJob(), pro, {status: 'declined'});
  });

  test('opens on "Declined" if it is the only quote', async () => {
    await renderApp({user: pro});

    await pressControl('tab', 'My Quotes');

    expect(screen.getByRole('radio', {name: 'Declined'})).toBeChecked();
  });

  test('opens on "Sent" if another quote is waiting', async () => {
    createQuote(createJob(), pro);
    await renderApp({user: pro});

    await pressControl('tab', 'My Quotes');

    expect(screen.getByRole('radio', {name: 'Sent'})).toBeChecked();
  });
});
