import {useTranslation} from 'react-i18next';
import {
  Card,
  Divider,
  IconLabel,
  LanguagePicker,
  MenuRow,
  Screen,
  ScrollBody,
  Section,
  Text,
} from '~components/common';
import {APP_VERSION} from '~config/version';
import {AccountActions} from './components/AccountActions';
import {NotificationSwitches} from './components/NotificationSwitches';

export const SettingsScreen = ({navigation}) => {
  const {t} = useTranslation();

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <Section title={t('settings.language')}>
          <Card>
            <LanguagePicker />
            <IconLabel icon="restart" label={t('settings.restartHint')} />
          </Card>
        </Section>
        <Section title={t('notifications.title')}>
          <NotificationSwitches />
        </Section>
        <Section title={t('settings.account')}>
          <Card>
            <MenuRow
              icon="account-edit-outline"
              label={t('profile.edit')}
              onPress={() => navigation.navigate('EditProfile')}
            />
            <Divider />
            <MenuRow
              icon="help-circle-outline"
              label={t('howItWorks.title')}
              onPress={() => navigation.navigate('HowItWorks')}
            />
          </Card>
        </Section>
        <AccountActions />
        <Text isCentered variant="caption" color="textSecondary">
          {t('settings.version', {version: APP_VERSION})}
        </Text>
      </ScrollBody>
    </Screen>
  );
};
