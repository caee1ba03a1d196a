import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Card,
  Divider,
  MenuRow,
  NoCommissionBanner,
  ScrollBody,
  TabScreen,
} from '~components/common';
import {selectAccount} from '~redux/sessionSlice';
import {OwnIdentityCard} from './components/OwnIdentityCard';

export const ProfileScreen = ({navigation}) => {
  const {t} = useTranslation();
  const account = useSelector(selectAccount);

  return (
    <TabScreen title={t('tabs.Profile')} subtitle={t(`roles.${account.role}.name`)}>
      <ScrollBody>
        <OwnIdentityCard account={account} />
        {account.pro && (
          <Card>
            <MenuRow
              icon="image-multiple-outline"
              label={t('workPhotos.title')}
              hint={t('profile.workPhotosHint')}
              onPress={() => navigation.navigate('WorkPhotos', {proId: account.id})}
            />
            <Divider />
            <MenuRow
              icon="eye-outline"
              label={t('profile.viewPublic')}
              hint={t('profile.viewPublicHint')}
              onPress={() => navigation.navigate('ProProfile', {proId: account.id})}
            />
          </Card>
        )}
        <Card>
          <MenuRow
            icon="account-edit-outline"
            label={t('profile.edit')}
            hint={t(`roles.${account.role}.editHint`)}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <Divider />
          <MenuRow
            icon="help-circle-outline"
            label={t('howItWorks.title')}
            hint={t('profile.howItWorksHint')}
            onPress={() => navigation.navigate('HowItWorks')}
          />
          <Divider />
          <MenuRow
            icon="translate"
            label={t('profile.preferences')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Card>
        <NoCommissionBanner message={t(`roles.${account.role}.promise`)} />
      </ScrollBody>
    </TabScreen>
  );
};
