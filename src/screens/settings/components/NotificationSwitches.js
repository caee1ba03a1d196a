import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Switch, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Card, Column, Divider, ErrorBanner, IconLabel, Text, Touchable} from '~components/common';
import {useColors} from '~context/ThemeContext';
import {selectAccount, selectRole} from '~redux/sessionSlice';
import {useUpdatePreferencesMutation} from '~services/accountApi';
import {spacing} from '~theme';

const SWITCH_NAMES_BY_ROLE = {
  client: ['notifyNewPrices', 'notifyStatusChanges'],
  pro: ['notifyNewWork', 'notifyNewPrices', 'notifyStatusChanges'],
  shop: ['notifyNewWork', 'notifyStatusChanges'],
};

const NotificationSwitch = ({name}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const account = useSelector(selectAccount);
  const [updatePreferences, update] = useUpdatePreferencesMutation();
  // An optimistic update: `isOn` reverts to the stored value if the request fails.
  const isOn = update.isLoading ? update.originalArgs[name] : account[name];

  return (
    <>
      <Touchable
        role="switch"
        aria-checked={isOn}
        aria-label={t(`switches.${name}.label`)}
        onPress={() => updatePreferences({[name]: !isOn})}
        style={styles.row}>
        <Column isFlexible>
          <Text weight="medium">{t(`switches.${name}.label`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`switches.${name}.hint`)}
          </Text>
        </Column>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={colors.onBrand}
            trackColor={{false: colors.inputBorder, true: colors.success}}
          />
        </View>
      </Touchable>
      <ErrorBanner error={update.error} />
    </>
  );
};

export const NotificationSwitches = () => {
  const {t} = useTranslation();
  const role = useSelector(selectRole);

  return (
    <Card>
      {SWITCH_NAMES_BY_ROLE[role].map(name => (
        <Fragment key={name}>
          <NotificationSwitch name={name} />
          <Divider />
        </Fragment>
      ))}
      <IconLabel icon="information-outline" label={t('settings.notificationLimit')} />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  indicator: {pointerEvents: 'none'},
});
