import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, ChipGroup} from '~components/common';
import {FieldFrame, StepperField} from '~components/forms';
import {DELIVERY_HOURS_RANGE} from '~config/limits';
import {selectMarket, selectToday} from '~redux/marketSlice';
import {formatCalendarDate, formatDeliveryTime, formatFieldNumber} from '~translations';
import {getMarketDate} from '~utils/calendarDates';
import {readNumber} from '~utils/numbers';

const QUICK_HOUR_COUNTS = [4, 24, 48, 72];

export const DeliveryTimeField = ({neededBy}) => {
  const {t} = useTranslation();
  const {setValue} = useFormContext();
  const {utcOffsetMinutes} = useSelector(selectMarket);
  const today = useSelector(selectToday);
  const hourCount = readNumber(useWatch({name: 'deliveryHours'}));
  const isLate = hourCount !== null && getMarketDate(utcOffsetMinutes, hourCount) > neededBy;

  const selectHours = value =>
    setValue('deliveryHours', formatFieldNumber(value), {shouldValidate: true});

  return (
    <>
      <FieldFrame
        label={t('reply.deliveryTime')}
        note={t('reply.neededBySummary', {date: formatCalendarDate(neededBy, today)})}>
        <ChipGroup
          isDense
          label={t('reply.deliveryTime')}
          options={QUICK_HOUR_COUNTS.map(value => ({value, label: formatDeliveryTime(value)}))}
          value={hourCount}
          onChange={selectHours}
        />
      </FieldFrame>
      <StepperField name="deliveryHours" label={t('reply.hours')} range={DELIVERY_HOURS_RANGE} />
      {isLate && (
        <Banner tone="accent" icon="clock-alert-outline" message={t('reply.lateWarning')} />
      )}
    </>
  );
};
