import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, PaginatedList} from '~components/common';
import {useContactPrefetch} from '~hooks/useContactPrefetch';
import {useRefetchOnFocus} from '~hooks/useRefetchOnFocus';
import {flattenPages} from '~services/pagination';
import {findLatestRecord} from '~utils/records';

/** Without a sent offer, the list opens on the status of the latest offer that was decided. */
const getDefaultStatus = (sentOffers, decidedOffers) => {
  const latestOffer = findLatestRecord(decidedOffers);
  return sentOffers.length === 0 && latestOffer ? latestOffer.status : 'sent';
};

/**
 * A pro's quotes or a shop's replies, one status at a time. `endpoint` is an infinite query that
 * takes the status, and `chosenStatus` is the status of a chosen offer. `getOngoingTarget(offer)`
 * returns the contact target of a chosen offer whose work is not finished, and null otherwise.
 */
export const OwnOfferList = ({
  endpoint,
  chosenStatus,
  getOngoingTarget,
  renderItem,
  renderEmptyState,
}) => {
  const {t} = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState(null);

  const sentQuery = endpoint.useInfiniteQuery('sent');
  const chosenQuery = endpoint.useInfiniteQuery(chosenStatus);
  const declinedQuery = endpoint.useInfiniteQuery('declined');
  useRefetchOnFocus(sentQuery);
  useRefetchOnFocus(chosenQuery);
  useRefetchOnFocus(declinedQuery);

  const chosenOffers = flattenPages(chosenQuery.data);
  const decidedOffers = [...chosenOffers, ...flattenPages(declinedQuery.data)];
  const ongoingTargets = chosenOffers.map(getOngoingTarget).filter(Boolean);
  useContactPrefetch(ongoingTargets, chosenQuery.fulfilledTimeStamp);

  const defaultStatus =
    ongoingTargets.length > 0
      ? chosenStatus
      : getDefaultStatus(flattenPages(sentQuery.data), decidedOffers);
  const status = selectedStatus ?? defaultStatus;
  const query = endpoint.useInfiniteQuery(status);
  const statusOptions = ['sent', chosenStatus, 'declined', 'withdrawn'].map(value => ({
    value,
    label: t(`statuses.${value}`),
  }));

  return (
    <PaginatedList
      query={query}
      renderItem={renderItem}
      emptyState={renderEmptyState(status)}
      header={
        <ChipGroup
          isDense
          label={t('offers.status')}
          options={statusOptions}
          value={status}
          onChange={setSelectedStatus}
        />
      }
    />
  );
};
