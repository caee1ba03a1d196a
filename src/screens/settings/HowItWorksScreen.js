import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, FeatureRow, Screen, ScrollBody, Section} from '~components/common';

const MONEY_TOPICS = [
  {name: 'commission', icon: 'hand-heart-outline', tone: 'success'},
  {name: 'payment', icon: 'cash-multiple'},
];

const PRIVACY_TOPICS = [
  {name: 'beforeHire', icon: 'lock-outline'},
  {name: 'afterHire', icon: 'lock-open-variant-outline'},
  {name: 'prices', icon: 'eye-off-outline'},
  {name: 'licences', icon: 'check-decagram-outline'},
];

const TopicSection = ({title, topics}) => {
  const {t} = useTranslation();
  return (
    <Section title={title}>
      <Card>
        {topics.map(({name, icon, tone}, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <FeatureRow
              icon={icon}
              tone={tone}
              title={t(`topics.${name}.title`)}
              message={t(`topics.${name}.message`)}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
};

export const HowItWorksScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen title={t('howItWorks.title')}>
      <ScrollBody>
        <TopicSection title={t('howItWorks.money')} topics={MONEY_TOPICS} />
        <TopicSection title={t('howItWorks.privacy')} topics={PRIVACY_TOPICS} />
      </ScrollBody>
    </Screen>
  );
};
