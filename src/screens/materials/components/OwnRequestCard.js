import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {OwnPostCard} from '~components/posts';
import {formatRequestSize, formatRequestTitle} from '../requestFormat';

/** @param {{request: import('~services/generated/apiSchema').OwnerRequest}} props */
export const OwnRequestCard = memo(({request}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <OwnPostCard
      post={request}
      icon="truck-outline"
      title={formatRequestTitle(request)}
      category={formatRequestSize(request)}
      offerCountLabel={t('request.replyCount', {count: request.replyCount})}
      agreedPrice={request.status === 'accepted' ? request.acceptedPrice : null}
      onPress={() => navigation.navigate('RequestDetail', {requestId: request.id})}
    />
  );
});
