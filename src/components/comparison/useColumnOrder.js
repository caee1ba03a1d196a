import {useState} from 'react';
import {sortOffers} from './ranking';

const createOrder = (offers, sortOption) => ({
  sortKey: sortOption.value,
  providerIds: sortOffers(offers, sortOption.getScore).map(offer => offer.providerId),
  sortedOfferIds: offers.map(offer => offer.id),
});

/**
 * Sorts `offers` only on mount and on `sortColumns`. In between, a new offer is appended and an
 * edited one keeps its provider's index, so that an update cannot reorder columns during a press.
 */
export const useColumnOrder = (offers, sortOptions) => {
  const [order, setOrder] = useState(() => createOrder(offers, sortOptions[0]));
  const findSortOption = sortKey => sortOptions.find(option => option.value === sortKey);

  const addedProviderIds = sortOffers(offers, findSortOption(order.sortKey).getScore)
    .map(offer => offer.providerId)
    .filter(providerId => !order.providerIds.includes(providerId));
  if (addedProviderIds.length > 0) {
    setOrder({...order, providerIds: [...order.providerIds, ...addedProviderIds]});
  }

  return {
    sortKey: order.sortKey,
    orderedOffers: order.providerIds.flatMap(providerId =>
      offers.filter(offer => offer.providerId === providerId),
    ),
    newOfferCount: offers.filter(offer => !order.sortedOfferIds.includes(offer.id)).length,
    sortColumns: sortKey => setOrder(createOrder(offers, findSortOption(sortKey))),
  };
};
