import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card, Row, Stars, Text, UserText} from '~components/common';
import {ChosenOffer} from '~components/offers';
import {selectToday} from '~redux/marketSlice';
import {convertQuoteToOffer} from '~screens/quotes/quoteFormat';

/** @import {OwnerJob, QuoteWithPro} from '~services/generated/apiSchema' */

/**
 * The pro of a hired or completed job, the agreed price and the client's review.
 *
 * @param {{job: OwnerJob, quotes?: QuoteWithPro[]}} props
 */
export const HiredPro = ({job, quotes}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const quote = quotes?.find(({id}) => id === job.hiredQuoteId);

  return (
    <>
      {job.review && (
        <Card>
          <Row isSpread>
            <Text variant="heading">{t('review.yourReview')}</Text>
            <Stars starCount={job.review.stars} />
          </Row>
          {Boolean(job.review.comment) && (
            <UserText color="textSecondary">{job.review.comment}</UserText>
          )}
        </Card>
      )}
      <ChosenOffer
        offer={quote && convertQuoteToOffer(quote, today)}
        target={{jobId: job.id}}
        price={job.hiredPrice}
        currency={job.currency}
        onOpenProvider={() => navigation.navigate('ProProfile', {proId: quote.proId})}
        texts={{
          title: t('hire.yourPro'),
          privacyMessage: t('hire.sharedWithPro'),
          totalLabel: t('promise.youPayPro'),
        }}
      />
    </>
  );
};
