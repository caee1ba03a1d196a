import {useTranslation} from 'react-i18next';
import {NoCommissionBanner, SectionPlaceholder} from '~components/common';
import {NextSteps} from '~components/posts';
import {QuoteComparison} from './QuoteComparison';

/** @param {{job: import('~services/generated/apiSchema').OwnerJob}} props */
export const OpenJobQuotes = ({job, quoteCount, quotesQuery, onHire}) => {
  const {t} = useTranslation();
  const quotes = quotesQuery.currentData?.items;

  const steps = [
    {icon: 'map-marker-radius-outline', title: t('job.waitTitle'), message: t('job.waitMessage')},
    {
      icon: 'view-column-outline',
      title: t('welcome.compareTitle'),
      message: t('job.compareMessage'),
    },
    {
      icon: 'shield-lock-outline',
      title: t('welcome.privateTitle'),
      message: t('welcome.privateMessage'),
    },
  ];

  return (
    <>
      {quoteCount === 0 && <NextSteps steps={steps} expiresAt={job.expiresAt} />}
      {quoteCount > 0 && quotes && <QuoteComparison quotes={quotes} onHire={onHire} />}
      {quoteCount > 0 && !quotes && <SectionPlaceholder query={quotesQuery} lineCount={7} />}
      <NoCommissionBanner message={t('promise.payPro')} />
    </>
  );
};
