import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import {OwnOfferCard} from '~components/offers';
import {TRADE_ICONS} from '~config/catalog';
import {selectToday} from '~redux/marketSlice';
import {formatQuoteTerms, getQuoteDisplayStatus} from '../quoteFormat';

/** @import {QuoteWithJob} from '~services/generated/apiSchema' */

/** @param {QuoteWithJob} quote */
export const getOngoingJobTarget = quote =>
  getQuoteDisplayStatus(quote, quote.job) === 'hired' ? {jobId: quote.jobId} : null;

/** @param {{quote: QuoteWithJob}} props */
export const OwnQuoteCard = memo(({quote}) => {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const {job} = quote;

  return (
    <OwnOfferCard
      offer={quote}
      icon={TRADE_ICONS[job.trade]}
      title={job.title}
      district={job.district}
      status={getQuoteDisplayStatus(quote, job)}
      terms={formatQuoteTerms(quote, today)}
      price={quote.price}
      contactTarget={getOngoingJobTarget(quote)}
      onPress={() => navigation.navigate('JobDetail', {jobId: job.id})}
    />
  );
});
