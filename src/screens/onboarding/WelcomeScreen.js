import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  ActionBar,
  Banner,
  Button,
  Column,
  FeatureRow,
  LanguagePicker,
  Text,
} from '~components/common';
import {useIsShortLayout} from '~hooks/useIsShortLayout';
import {selectHasSessionExpired} from '~redux/sessionSlice';
import {spacing} from '~theme';
import {WelcomeHeader, WelcomeHero} from './components/WelcomeHero';

export const WelcomeScreen = ({navigation}) => {
  const {t} = useTranslation();
  const isShortLayout = useIsShortLayout();
  const hasSessionExpired = useSelector(selectHasSessionExpired);

  return (
    <Column isFlexible>
      <WelcomeHeader isRounded={isShortLayout} />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        {!isShortLayout && <WelcomeHero />}
        <Column gap="lg" style={styles.features}>
          <Text role="heading" variant="display">
            {t('welcome.title')}
          </Text>
          <FeatureRow
            icon="hand-heart-outline"
            tone="success"
            title={t('welcome.noCommissionTitle')}
            message={t('welcome.noCommissionMessage')}
          />
          <FeatureRow
            icon="view-column-outline"
            title={t('welcome.compareTitle')}
            message={t('welcome.compareMessage')}
          />
          <FeatureRow
            icon="shield-lock-outline"
            title={t('welcome.privateTitle')}
            message={t('welcome.privateMessage')}
          />
        </Column>
      </ScrollView>
      <ActionBar>
        {hasSessionExpired && (
          <Banner tone="accent" icon="clock-outline" message={t('errors.unauthorized')} />
        )}
        <LanguagePicker />
        <Button label={t('welcome.signIn')} onPress={() => navigation.navigate('Phone')} />
      </ActionBar>
    </Column>
  );
};

const styles = StyleSheet.create({
  scrollContent: {flexGrow: 1},
  features: {flexGrow: 1, justifyContent: 'center', padding: spacing.lg},
});
