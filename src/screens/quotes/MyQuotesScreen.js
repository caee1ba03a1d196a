import {useTranslation} from 'react-i18next';
import {EmptyState, TabScreen} from '~components/common';
import {OwnOfferList} from '~components/offers';
import {quotesApi} from '~services/quotesApi';
import {getOngoingJobTarget, OwnQuoteCard} from './components/OwnQuoteCard';

const renderQuote = ({item}) => <OwnQuoteCard quote={item} />;

export const MyQuotesScreen = ({navigation}) => {
  const {t} = useTranslation();

  const renderEmptyState = status => (
    <EmptyState
      illustration="offers"
      title={t(`emptyQuotes.${status}.title`)}
      message={t(`emptyQuotes.${status}.message`)}
      actionLabel={t('quote.findJobs')}
      onAction={() => navigation.navigate('Feed')}
    />
  );

  return (
    <TabScreen title={t('tabs.MyQuotes')} subtitle={t('promise.keepEverything')}>
      <OwnOfferList
        endpoint={quotesApi.endpoints.listOwnQuotes}
        chosenStatus="hired"
        getOngoingTarget={getOngoingJobTarget}
        renderItem={renderQuote}
        renderEmptyState={renderEmptyState}
      />
    </TabScreen>
  );
};
