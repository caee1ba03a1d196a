import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';

export const GoBackButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button variant="primary" label={t('common.goBack')} onPress={() => navigation.goBack()} />
  );
};
