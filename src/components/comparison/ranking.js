// A score ranks an offer within one row: lower is better, and null means that it has no value.

/** Sorts by ascending score. Offers without a score come last, and price breaks ties. */
export const sortOffers = (offers, getScore) => {
  const getSortKey = offer => getScore(offer) ?? Number.MAX_VALUE;
  return [...offers].sort(
    (first, second) => getSortKey(first) - getSortKey(second) || first.price - second.price,
  );
};

/** Returns the ids of the offers that share the best score; none for a single offer. */
export const findBestOfferIds = (offers, getScore) => {
  if (offers.length < 2 || !getScore) {
    return [];
  }
  const bestScore = Math.min(...offers.map(offer => getScore(offer) ?? Infinity));
  return offers.filter(offer => getScore(offer) === bestScore).map(offer => offer.id);
};
