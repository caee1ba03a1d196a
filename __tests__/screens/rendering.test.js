import {getDefaultNormalizer, screen} from '@testing-library/react-native';

import {
  createJob,
  createMediaKey,
  createPro,
  createQuote,
  createRows,
  emitEvent,
  getField,
  openJobForm,
  openOwnJob,
  openQuoteForm,
  openRequestForm,
  pressButton,
} from '../support';

const normalizeText = getDefaultNormalizer();

const listTextElements = () => screen.root.findAllByType('Text');

/** Returns the texts that `action` rendered. A render gives an element a new props object. */
const listRenderedTexts = async action => {
  const previousProps = new Set(listTextElements().map(element => element.props));
  await action();
  return screen
    .getAllByText(/./)
    .filter(element => !previousProps.has(element.props))
    .map(element => normalizeText(element.props.children));
};

const typeText = (label, text) => emitEvent(getField(label), 'changeText', text);

describe('a keystroke', () => {
  test('in the job form renders only its field', async () => {
    await openJobForm();

    const texts = await listRenderedTexts(() => typeText('Title', 'L'));

    expect(texts).toEqual(['Title', '1/80']);
  });

  test('in a material item renders only its field', async () => {
    await openRequestForm();
    await pressButton('Add another item');
    await typeText('Item 2', 'Door');

    const texts = await listRenderedTexts(() => typeText('Item 2', 'Doors'));

    expect(texts).toEqual(['Item 2']);
  });

  test('in the price renders only its field and the texts that repeat the price', async () => {
    await openQuoteForm();

    const texts = await listRenderedTexts(() => typeText('Your price', '2'));

    expect(texts).toEqual(['Your price', 'AED', 'No commission. You keep AED 2.', 'Send AED 2']);
  });
});

test.each([3, 50])('playback among %i quotes renders only the player', async quoteCount => {
  const job = createJob();
  createQuote(job, createPro(), {voiceKey: createMediaKey('m4a')});
  createRows(quoteCount - 1, () => createQuote(job));
  await openOwnJob(job);
  await pressButton('Play voice note');

  const texts = await listRenderedTexts(() =>
    emitEvent(screen.getByTestId('audio-player'), 'progress', 5),
  );

  expect(texts).toEqual(['0:05']);
});
