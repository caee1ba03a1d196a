import {act, renderHook} from '@testing-library/react-native';

import {useColumnOrder} from '~components/comparison/useColumnOrder';

const SORT_OPTIONS = [{value: 'price', getScore: offer => offer.price}];

const createOffer = (price, providerId = crypto.randomUUID()) => ({
  id: crypto.randomUUID(),
  providerId,
  price,
});

const cheapOffer = createOffer(200);
const expensiveOffer = createOffer(300);

let hook;

const listPrices = () => hook.result.current.orderedOffers.map(offer => offer.price);

beforeEach(() => {
  hook = renderHook(offers => useColumnOrder(offers, SORT_OPTIONS), {
    initialProps: [expensiveOffer, cheapOffer],
  });
});

test('starts in the order of the first sort option', () => {
  expect(listPrices()).toEqual([200, 300]);
});

test('appends new offers in their order of arrival', () => {
  const offers = [expensiveOffer, cheapOffer, createOffer(150)];

  hook.rerender(offers);
  hook.rerender([createOffer(100), ...offers]);

  expect(listPrices()).toEqual([200, 300, 150, 100]);
});

test('counts new offers', () => {
  const offers = [expensiveOffer, cheapOffer, createOffer(150)];

  hook.rerender(offers);
  hook.rerender([createOffer(100), ...offers]);

  expect(hook.result.current.newOfferCount).toBe(2);
});

test("an edited offer keeps its provider's column", () => {
  hook.rerender([expensiveOffer, createOffer(500, cheapOffer.providerId)]);

  expect(listPrices()).toEqual([500, 300]);
});

test('a withdrawn offer loses its column', () => {
  hook.rerender([expensiveOffer]);

  expect(listPrices()).toEqual([300]);
});

test('sortColumns orders the new offers', () => {
  hook.rerender([expensiveOffer, cheapOffer, createOffer(100)]);

  act(() => hook.result.current.sortColumns('price'));

  expect(listPrices()).toEqual([100, 200, 300]);
});

test('sortColumns resets newOfferCount', () => {
  hook.rerender([expensiveOffer, cheapOffer, createOffer(100)]);

  act(() => hook.result.current.sortColumns('price'));

  expect(hook.result.current.newOfferCount).toBe(0);
});
