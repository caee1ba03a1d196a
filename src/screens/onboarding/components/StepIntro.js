import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, ProgressBar, Text} from '~components/common';
import {spacing} from '~theme';

/** The question of an onboarding screen, under a step bar if `stepCount` is given. */
export const StepIntro = ({title, message, stepNumber, stepCount}) => {
  const {t} = useTranslation();

  return (
    <Column gap="lg" style={styles.intro}>
      {stepCount && (
        <Column gap="sm">
          <Text variant="badge" color="accentText">
            {t('setup.stepPosition', {position: stepNumber, total: stepCount})}
          </Text>
          <ProgressBar color="accent" fraction={stepNumber / stepCount} />
        </Column>
      )}
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({intro: {marginVertical: spacing.xs}});
