import {findBestOfferIds, sortOffers} from '~components/comparison/ranking';

const getScore = offer => offer.score;
const createOffer = (score, price = 100) => ({id: crypto.randomUUID(), score, price});

describe('sortOffers', () => {
  test('sorts by ascending score, with unscored offers last', () => {
    const offers = [createOffer(null), createOffer(3), createOffer(-1)];

    expect(sortOffers(offers, getScore).map(getScore)).toEqual([-1, 3, null]);
  });

  test.each([2, null])('breaks a tie at score %p by price', score => {
    const offers = [createOffer(score, 300), createOffer(score, 200)];

    expect(sortOffers(offers, getScore).map(offer => offer.price)).toEqual([200, 300]);
  });
});

describe('findBestOfferIds', () => {
  test('returns every offer with the lowest score', () => {
    const offers = [createOffer(0), createOffer(2), createOffer(null), createOffer(0)];

    expect(findBestOfferIds(offers, getScore)).toEqual([offers[0].id, offers[3].id]);
  });

  test('returns none for a single offer', () => {
    expect(findBestOfferIds([createOffer(1)], getScore)).toEqual([]);
  });

  test('returns none when no offer has a score', () => {
    expect(findBestOfferIds([createOffer(null), createOffer(null)], getScore)).toEqual([]);
  });
});
