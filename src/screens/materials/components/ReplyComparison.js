import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Comparison, createNoteRow, createPriceRow} from '~components/comparison';
import {selectMarket} from '~redux/marketSlice';
import {formatDeliveryTime} from '~translations';
import {getMarketDate} from '~utils/calendarDates';
import {convertReplyToOffer} from '../replyFormat';

const getDeliveryScore = reply => reply.deliveryHours;

/** @param {{replies: import('~services/generated/apiSchema').ReplyWithShop[]}} props */
export const ReplyComparison = ({replies, neededBy, onAccept}) => {
  const {t} = useTranslation();
  const {utcOffsetMinutes} = useSelector(selectMarket);

  // The delivery time counts from the acceptance, so it is measured from now.
  const isOnTime = reply => getMarketDate(utcOffsetMinutes, reply.deliveryHours) <= neededBy;

  const rows = [
    createPriceRow(t('comparison.total')),
    {
      label: t('comparison.delivery'),
      getText: reply => formatDeliveryTime(reply.deliveryHours),
      getScore: getDeliveryScore,
    },
    {
      label: t('comparison.yourDate'),
      getText: reply => (isOnTime(reply) ? t('comparison.onTime') : t('comparison.late')),
      getScore: reply => (isOnTime(reply) ? 0 : null),
      isWarning: reply => !isOnTime(reply),
    },
    createNoteRow(t('offers.note')),
  ];

  return (
    <Comparison
      title={t('request.replyCount', {count: replies.length})}
      offers={replies.map(convertReplyToOffer)}
      rows={rows}
      sortOptions={[
        {value: 'price', label: t('comparison.price'), getScore: reply => reply.price},
        {value: 'delivery', label: t('comparison.delivery'), getScore: getDeliveryScore},
      ]}
      selectLabel={t('accept.accept')}
      getSelectLabel={name => t('accept.acceptName', {name})}
      onSelect={onAccept}
    />
  );
};
