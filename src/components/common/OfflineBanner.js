import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {requestRefetch, selectIsOnline} from '~redux/connectivitySlice';
import {formatTimestamp} from '~translations';
import {Banner} from './Banner';

/**
 * `updatedAt` is the time at which the cached content under the banner was fetched. Without it there
 * is nothing to refetch, so the banner has no action.
 */
export const OfflineBanner = ({updatedAt}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);

  if (isOnline) {
    return null;
  }
  const message = updatedAt
    ? t('common.offlineSince', {time: formatTimestamp(updatedAt)})
    : t('common.offline');

  return (
    <Banner
      role="alert"
      tone="accent"
      icon="cloud-off-outline"
      message={message}
      actionLabel={t('common.tryAgain')}
      onAction={updatedAt ? () => dispatch(requestRefetch()) : null}
    />
  );
};
