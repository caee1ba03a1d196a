import {useTranslation} from 'react-i18next';
import {Card, Divider} from '~components/common';
import {AmountField, ChoiceField, DateField, StepperField, NoteField} from '~components/forms';
import {VoiceField} from '~components/media';
import {EarningsBanner} from '~components/offers';
import {DAYS_RANGE} from '~config/limits';
import {formatBudget} from '~translations';

/** @param {{job: import('~services/generated/apiSchema').FeedJob}} props */
export const QuoteFields = ({job}) => {
  const {t} = useTranslation();
  const budget = formatBudget(job);
  const partsOptions = [
    {value: true, label: t('quote.partsIncluded')},
    {value: false, label: t('quote.partsExtra')},
  ];

  return (
    <>
      <Card>
        <AmountField
          autoFocus
          name="price"
          variant="display"
          label={t('quote.yourPrice')}
          note={budget && t('job.budgetSummary', {budget})}
        />
        <ChoiceField
          isInline
          isOptional
          name="includesMaterials"
          label={t('quote.parts')}
          options={partsOptions}
        />
        <EarningsBanner />
      </Card>
      <Card>
        <StepperField name="days" label={t('quote.daysOfWork')} range={DAYS_RANGE} />
        <Divider />
        <DateField isOptional name="visitDate" label={t('quote.visitDate')} />
      </Card>
      <Card>
        <VoiceField />
        <NoteField name="note" label={t('offers.note')} placeholder={t('quote.notePlaceholder')} />
      </Card>
    </>
  );
};
