import {screen} from '@testing-library/react-native';

import {
  createPro,
  fillField,
  fillJobForm,
  fillRequestForm,
  getButton,
  getField,
  openJobForm,
  openQuoteForm,
  openReplyForm,
  openRequestForm,
  pressButton,
  pressControl,
  renderApp,
  server,
} from '../support';
import {INVALID_AMOUNTS, MARKUP_TEXTS, VALID_AMOUNTS} from '../support/inputCases';

const JOB_FORM = {
  openForm: () => openJobForm().then(fillJobForm),
  submitLabel: 'Publish',
  getSavedRow: () => server.database.jobs[0],
};
const REQUEST_FORM = {
  openForm: () => openRequestForm().then(fillRequestForm),
  submitLabel: 'Publish',
  getSavedRow: () => server.database.materialRequests[0].items[0],
};
const QUOTE_FORM = {
  openForm: () => openQuoteForm().then(() => fillField('Your price', '1')),
  submitLabel: /^Send/,
  getSavedRow: () => server.database.quotes[0],
};
const REPLY_FORM = {
  openForm: () => openReplyForm().then(() => fillField('Total price', '1')),
  submitLabel: /^Send/,
  getSavedRow: () => server.database.replies[0],
};
const AREA_FORM = {
  openForm: () => renderApp({user: createPro()}).then(() => pressButton('Widen your radius')),
  submitLabel: 'Save changes',
  getSavedRow: () => server.database.users[0].pro,
};

/** Types the text of each case into a field, and returns it with the field's error message. */
const listErrorMessages = async (label, cases) => {
  const results = [];
  for (const [text] of cases) {
    await fillField(label, text);
    results.push([text, getField(label).props.accessibilityHint]);
  }
  return results;
};

describe.each([
  {...QUOTE_FORM, label: 'Your price', name: 'price'},
  {...REPLY_FORM, label: 'Total price', name: 'totalPrice'},
  {...JOB_FORM, label: 'Minimum budget', name: 'budgetMin'},
  {...JOB_FORM, label: 'Maximum budget', name: 'budgetMax'},
  {...REQUEST_FORM, label: 'Quantity', name: 'qty'},
])('the amount field $label', ({openForm, submitLabel, getSavedRow, label, name}) => {
  beforeEach(openForm);

  test('shows an error for each invalid amount and for no valid one', async () => {
    const expected = [...INVALID_AMOUNTS, ...VALID_AMOUNTS.map(([text]) => [text, undefined])];

    expect(await listErrorMessages(label, expected)).toEqual(expected);
  });

  test('sends the parsed number', async () => {
    await fillField(label, ' ١٬٢٥٠٫٥ ');

    await pressButton(submitLabel);

    expect(getSavedRow()[name]).toBe(1250.5);
  });
});

describe.each([
  {...QUOTE_FORM, label: 'Days of work', name: 'days', min: 1, max: 365},
  {...REPLY_FORM, label: 'Hours', name: 'deliveryHours', min: 1, max: 720},
  {...AREA_FORM, label: 'Radius (km)', name: 'radiusKm', min: 5, max: 100},
])('the integer field $label', ({openForm, submitLabel, getSavedRow, label, name, min, max}) => {
  beforeEach(openForm);

  test('accepts only whole numbers within its range', async () => {
    const message = `Enter a whole number from ${min} to ${max}.`;
    const invalidTexts = [`${min - 1}`, `${max + 1}`, '12,5', '-5', '1e1', ''];
    const validTexts = [`${min}`, `${max}`, ' 12 ', '١٢', '۱۲'];
    const expected = [
      ...invalidTexts.map(text => [text, message]),
      ...validTexts.map(text => [text, undefined]),
    ];

    expect(await listErrorMessages(label, expected)).toEqual(expected);
  });

  test('sends the parsed number', async () => {
    await fillField(label, ' ۱۲ ');

    await pressButton(submitLabel);

    expect(getSavedRow()[name]).toBe(12);
  });
});

describe('the send button', () => {
  beforeEach(openQuoteForm);

  test('shows the parsed amount', async () => {
    await fillField('Your price', '١٬٢٥٠');

    expect(getButton('Send AED 1,250')).toBeEnabled();
  });

  test('is disabled for an invalid amount', async () => {
    await fillField('Your price', '1,2,3');

    expect(getButton('Send quote')).toBeDisabled();
  });
});

describe('in a market with three decimals', () => {
  beforeEach(async () => {
    Object.assign(server.database.market, {currency: 'KWD', currencyDecimals: 3});
    await openQuoteForm();
  });

  test('1.005 is sent exactly', async () => {
    await fillField('Your price', '1.005');

    await pressButton('Send KWD 1.005');

    expect(server.database.quotes).toMatchObject([{price: 1.005}]);
  });

  test('1,250 is rejected as ambiguous', async () => {
    await fillField('Your price', '1,250');

    expect(screen.getByRole('alert', {name: /thousands or decimals/})).toBeOnTheScreen();
  });
});

describe('the job form', () => {
  const BUDGET_ORDER_MESSAGE = 'This cannot be below the minimum.';
  const PHONE_WARNING = /This looks like a phone number/;

  beforeEach(() => openJobForm());

  test('rejects a minimum budget above the maximum', async () => {
    await fillField('Maximum budget', '400');
    await fillField('Minimum budget', '1,250');

    expect(screen.getByRole('alert', {name: BUDGET_ORDER_MESSAGE})).toBeOnTheScreen();
  });

  test('names the minimum length of a title', async () => {
    const expected = ['     ', 'تسرب'].map(text => [text, 'Write at least 5 characters.']);

    expect(await listErrorMessages('Title', expected)).toEqual(expected);
  });

  test('warns of a phone number in the description', async () => {
    await fillField('Description', 'call 0501234567');

    expect(screen.getByText(PHONE_WARNING)).toBeOnTheScreen();
  });

  test('does not warn of a phone number in the private address', async () => {
    await fillField('Exact address', 'Villa 12, call 0501234567');

    expect(screen.queryByText(PHONE_WARNING)).toBeNull();
  });

  test('publishes markup and template syntax exactly as typed', async () => {
    const text = MARKUP_TEXTS.join(' ');
    const labels = ['Title', 'Description', 'District', 'Exact address'];
    await pressControl('radio', 'Plumbing');
    for (const label of labels) {
      await fillField(label, text);
    }

    await pressButton('Publish');

    expect(screen.getAllByText(text)).toHaveLength(labels.length);
  });
});

test('"Today" at 00:30 in Dubai is the date in Dubai, in a form opened before midnight', async () => {
  await openQuoteForm();
  await fillField('Your price', '250');
  jest.setSystemTime(new Date('2027-03-11T00:30:00+04:00'));

  await pressControl('radio', 'Today');
  await pressButton('Send AED 250');

  expect(server.database.quotes).toMatchObject([{visitDate: '2027-03-11'}]);
});
