import {useTranslation} from 'react-i18next';
import {
  Card,
  Column,
  Divider,
  FeatureRow,
  Icon,
  IconLabel,
  Row,
  Screen,
  ScrollBody,
} from '~components/common';
import {ROLE_ICONS} from '~config/catalog';
import {useSignOut} from '~hooks/useSignOut';
import {StepIntro} from './components/StepIntro';

export const RoleChoiceScreen = ({navigation, form}) => {
  const {t} = useTranslation();
  const endSession = useSignOut();

  const startRoleSetup = role => {
    form.setValue('role', role);
    navigation.navigate('SetupStep', {role, sectionIndex: 0});
  };

  return (
    <Screen title={t('setup.title')} onBack={endSession}>
      <ScrollBody>
        <StepIntro title={t('setup.roleTitle')} message={t('setup.roleMessage')} />
        {Object.entries(ROLE_ICONS).map(([role, icon]) => (
          <Card key={role} onPress={() => startRoleSetup(role)}>
            <Row>
              <Column isFlexible>
                <FeatureRow
                  accessible={false}
                  icon={icon}
                  title={t(`roles.${role}.choice`)}
                  message={t(`roles.${role}.description`)}
                />
              </Column>
              <Icon name="chevron-right" color="textSecondary" />
            </Row>
            <Divider />
            <IconLabel
              icon="hand-heart-outline"
              color="success"
              label={t(`roles.${role}.promise`)}
            />
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
};
