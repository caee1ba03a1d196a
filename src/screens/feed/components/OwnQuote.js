import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {OwnOfferSection} from '~components/offers';
import {selectToday} from '~redux/marketSlice';
import {formatQuoteTerms, getQuoteDisplayStatus} from '~screens/quotes/quoteFormat';
import {useWithdrawQuoteMutation} from '~services/quotesApi';

/** @param {{job: import('~services/generated/apiSchema').FeedJob}} props */
export const OwnQuote = ({job}) => {
  const {t} = useTranslation();
  const today = useSelector(selectToday);
  const [withdrawQuote] = useWithdrawQuoteMutation();
  const quote = job.myQuote;

  return (
    <OwnOfferSection
      offer={quote}
      price={quote.price}
      status={getQuoteDisplayStatus(quote, job)}
      terms={formatQuoteTerms(quote, today)}
      onWithdraw={() => withdrawQuote(quote).unwrap()}
      texts={{
        title: t('quote.yourQuote'),
        withdrawLabel: t('quote.withdraw'),
        withdrawnMessage: t('quote.withdrawn'),
      }}
    />
  );
};
