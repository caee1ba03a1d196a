import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectUnreadNotificationCount} from '~redux/sessionSlice';
import {Header} from './Header';
import {IconButton} from './IconButton';
import {Column} from './Layout';

/** A screen of the tab bar, with the bell and the settings button in its header. */
export const TabScreen = ({title, subtitle, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useSelector(selectUnreadNotificationCount) > 0;

  const actions = (
    <>
      <IconButton
        variant="header"
        icon="bell-outline"
        label={hasUnread ? t('notifications.titleWithUnread') : t('notifications.title')}
        hasDot={hasUnread}
        onPress={() => navigation.navigate('Notifications')}
      />
      <IconButton
        variant="header"
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Column isFlexible>
      <Header title={title} subtitle={subtitle} actions={actions} />
      {children}
    </Column>
  );
};
