import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Icon, Row, Text} from '~components/common';
import {Comparison} from '~components/comparison';
import {selectToday} from '~redux/marketSlice';
import {convertQuoteToOffer} from '~screens/quotes/quoteFormat';
import {sizes} from '~theme';
import {createQuoteRows, getRatingScore} from './quoteRows';

const LicenceStatus = ({isVerified}) => {
  const {t} = useTranslation();

  if (!isVerified) {
    return (
      <Text isCentered variant="badge" weight="medium" color="accentText">
        {t('pro.licencePending')}
      </Text>
    );
  }
  return (
    <Row gap="xs">
      <Icon name="check-decagram" size={sizes.iconSmall} color="success" />
      <Text variant="badge" weight="medium" color="success">
        {t('pro.verified')}
      </Text>
    </Row>
  );
};

/** @param {{quotes: import('~services/generated/apiSchema').QuoteWithPro[]}} props */
export const QuoteComparison = memo(({quotes, onHire}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useSelector(selectToday);

  return (
    <Comparison
      title={t('job.quoteCount', {count: quotes.length})}
      offers={quotes.map(quote => convertQuoteToOffer(quote, today))}
      rows={createQuoteRows(today)}
      sortOptions={[
        {value: 'price', label: t('comparison.price'), getScore: quote => quote.price},
        {value: 'rating', label: t('pro.rating'), getScore: getRatingScore},
      ]}
      renderHeadDetail={offer => <LicenceStatus isVerified={offer.isVerified} />}
      onOpenProvider={({proId, jobId}) => navigation.navigate('ProProfile', {proId, jobId})}
      selectLabel={t('hire.hire')}
      getSelectLabel={name => t('hire.hireName', {name})}
      onSelect={onHire}
    />
  );
});
