import {formatQuantity, i18n} from '~translations';

const {t} = i18n;

const MAX_TITLE_NAME_COUNT = 3;

// The separator is not a comma, because item names often contain one.
export const formatRequestTitle = ({items}) =>
  items
    .slice(0, MAX_TITLE_NAME_COUNT)
    .map(item => item.name)
    .join(' + ');

/** Returns the quantity of a single item, and the number of items otherwise. */
export const formatRequestSize = ({items}) =>
  items.length === 1 ? formatQuantity(items[0]) : t('request.itemCount', {count: items.length});

/** Returns why a request takes no more replies, or null for an open request. */
export const formatRequestClosure = request =>
  request.status === 'open' ? null : t(`requestClosures.${request.status}`);
