import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '~components/common';

export const NothingNearbyState = ({title, message}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="nearby"
      title={title}
      message={message}
      actionLabel={t('offers.widenRadius')}
      onAction={() => navigation.navigate('EditProfile', {sectionName: 'area'})}
    />
  );
};
