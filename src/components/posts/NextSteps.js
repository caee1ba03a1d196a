import {useTranslation} from 'react-i18next';
import {Card, Divider, FeatureRow, IconLabel, Section, Text} from '~components/common';
import {formatDate, formatTimeLeft} from '~translations';

/** What happens next to a post that has no offers. `steps` are props of `FeatureRow`. */
export const NextSteps = ({steps, expiresAt}) => {
  const {t} = useTranslation();

  const timeLeft = (
    <Text variant="caption" color="textSecondary">
      {formatTimeLeft(expiresAt)}
    </Text>
  );

  return (
    <Section title={t('posts.nextSteps')} action={timeLeft}>
      <Card>
        {steps.map(step => (
          <FeatureRow key={step.icon} {...step} />
        ))}
        <Divider />
        <IconLabel
          icon="calendar-clock"
          label={t('posts.expiresOn', {date: formatDate(expiresAt)})}
        />
      </Card>
    </Section>
  );
};
