import {screen, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {
  advanceTime,
  createJob,
  createMediaKey,
  createPro,
  createQuote,
  createReply,
  createRequest,
  createShop,
  emitSocketMessage,
  getActiveLayer,
  getButton,
  getHeading,
  listRequestBodies,
  openOwnJob,
  openOwnRequest,
  pressAndroidBack,
  pressButton,
  pressControl,
  pressElement,
  queryButton,
  queryTopModal,
  server,
} from '../support';

const COLUMN_LABEL = /^Offer from /;

const listColumnNames = () =>
  screen
    .getAllByLabelText(COLUMN_LABEL)
    .map(column => column.props['aria-label'].replace(COLUMN_LABEL, ''));

const getColumn = name => within(screen.getByLabelText(`Offer from ${name}`));

describe('quotes', () => {
  let job;
  let amirQuote;

  beforeEach(async () => {
    job = createJob();
    const amir = createPro({displayName: 'Amir', ratingAvg: 4.9});
    const bilal = createPro({displayName: 'Bilal', ratingAvg: 0, ratingCount: 0, verified: false});
    const chand = createPro({displayName: 'Chand', ratingAvg: 4.2});
    amirQuote = createQuote(job, amir, {price: 300, days: 1, note: 'New trap included'});
    createQuote(job, bilal, {price: 200, days: 3, voiceKey: createMediaKey('m4a')});
    createQuote(job, chand, {price: 250, days: 1, voiceKey: createMediaKey('m4a')});
    await openOwnJob(job);
  });

  describe('the table', () => {
    test('starts sorted by price', () => {
      expect(listColumnNames()).toEqual(['Bilal', 'Chand', 'Amir']);
    });

    test('labels the lowest price', () => {
      expect(getColumn('Bilal').getByText('AED · Lowest')).toBeOnTheScreen();
    });

    test('sorts an unrated pro last by rating', async () => {
      await pressControl('radio', 'Rating');

      expect(listColumnNames()).toEqual(['Amir', 'Chand', 'Bilal']);
    });

    test('marks every column that ties for the best value', () => {
      expect(screen.getAllByLabelText('Days · 1 day · Best')).toHaveLength(2);
    });

    test('labels a pro without a rating as new', () => {
      expect(getColumn('Bilal').getByText('New')).toBeOnTheScreen();
    });

    test('labels an unverified licence as pending', () => {
      expect(getColumn('Bilal').getByText('Licence pending')).toBeOnTheScreen();
    });

    test('appends a live quote, although it has the lowest price', async () => {
      createQuote(job, createPro({displayName: 'Dawud'}), {price: 100});

      await emitSocketMessage({type: 'quote.created', jobId: job.id});

      expect(listColumnNames()).toEqual(['Bilal', 'Chand', 'Amir', 'Dawud']);
    });

    test('announces a live quote to screen readers', async () => {
      createQuote(job, createPro({displayName: 'Dawud'}), {price: 100});

      await emitSocketMessage({type: 'quote.created', jobId: job.id});

      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 new · Sort');
    });

    test('opens a text note in a sheet', async () => {
      await pressButton('Read note');

      expect(getActiveLayer().getByText('New trap included')).toBeOnTheScreen();
    });

    test('plays one voice note at a time', async () => {
      await pressElement(getColumn('Bilal').getByRole('button', {name: 'Play voice note'}));

      await pressElement(getColumn('Chand').getByRole('button', {name: 'Play voice note'}));

      expect(getColumn('Chand').getByTestId('audio-player')).toHaveProp('isPaused', false);
      expect(getColumn('Bilal').queryByTestId('audio-player')).toBeNull();
    });
  });

  describe('the hire sheet', () => {
    const CONFIRM_LABEL = 'Hire and share contacts';

    const editAmirQuote = () =>
      Object.assign(amirQuote, {id: server.database.createId(), price: 450});

    beforeEach(() => pressButton('Hire Amir'));

    test('becomes unavailable when the pro edits the quote', async () => {
      editAmirQuote();

      await emitSocketMessage({type: 'quote.created', jobId: job.id});

      expect(screen.getByText('This quote has changed or was withdrawn.')).toBeOnTheScreen();
      expect(queryButton(CONFIRM_LABEL)).toBeNull();
    });

    test('becomes unavailable when the job expires', async () => {
      job.status = 'expired';

      await emitSocketMessage({type: 'job.expired', jobId: job.id});

      expect(screen.getByText('This job is no longer open.')).toBeOnTheScreen();
      expect(queryButton(CONFIRM_LABEL)).toBeNull();
    });

    test('leads to the current price when the server rejects an edited quote', async () => {
      editAmirQuote();

      await pressButton(CONFIRM_LABEL);
      await pressButton('See the latest');

      expect(getColumn('Amir').getByText('450')).toBeOnTheScreen();
    });

    test('sends one request for two taps', async () => {
      server.holdResponse('POST /jobs/{id}/hire');

      await pressButton(CONFIRM_LABEL);
      await pressButton(CONFIRM_LABEL);

      expect(listRequestBodies('POST /jobs/{id}/hire')).toEqual([{quoteId: amirQuote.id}]);
    });

    test('can be confirmed again after a network error', async () => {
      const restoreRoute = server.failRequest('POST /jobs/{id}/hire');
      await pressButton(CONFIRM_LABEL);
      restoreRoute();

      await pressButton(CONFIRM_LABEL);

      expect(getButton(/^Call \+971/)).toBeOnTheScreen();
    });

    test('closes on Android back, and the screen stays', async () => {
      await pressAndroidBack();

      expect(queryTopModal()).toBeNull();
      expect(getHeading('Your job')).toBeOnTheScreen();
    });
  });
});

test('a job requests its quotes without waiting for its own response', async () => {
  const job = createJob();
  createQuote(job);
  server.holdResponse('GET /jobs/{id}');

  await openOwnJob(job);

  expect(listColumnNames()).toEqual(['Imran Khan']);
});

describe('shop replies', () => {
  let request;
  let fastReply;

  beforeEach(async () => {
    request = createRequest();
    createReply(request, createShop({shopName: 'Cheap'}), {totalPrice: 800, deliveryHours: 96});
    fastReply = createReply(request, createShop({shopName: 'Fast'}), {deliveryHours: 4});
    await openOwnRequest(request);
  });

  test('sort by delivery time', async () => {
    await pressControl('radio', 'Delivery');

    expect(listColumnNames()).toEqual(['Fast', 'Cheap']);
  });

  test('show whether each delivery meets the needed-by date', () => {
    expect(getColumn('Fast').getByText('On time')).toBeOnTheScreen();
    expect(getColumn('Cheap').getByText('Late')).toBeOnTheScreen();
  });

  test('the accept sheet becomes unavailable when the shop withdraws', async () => {
    await pressButton('Accept Fast');
    fastReply.status = 'withdrawn';

    await emitSocketMessage({type: 'reply.withdrawn', requestId: request.id});

    expect(screen.getByText('This reply has changed or was withdrawn.')).toBeOnTheScreen();
  });
});

describe('a hire sheet that has just opened', () => {
  beforeEach(async () => {
    const job = createJob();
    createQuote(job);
    await openOwnJob(job);
    await pressButton('Hire Imran Khan');
  });

  test('is covered against the second tap of a double tap', () => {
    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });

  test('is uncovered within half a second', async () => {
    await advanceTime(500);

    expect(screen.queryByTestId('double-tap-guard')).toBeNull();
  });
});
