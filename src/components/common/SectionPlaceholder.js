import {useTranslation} from 'react-i18next';
import {formatError} from '~translations';
import {Banner} from './Banner';
import {Skeleton} from './Skeleton';

/** The loading or error state of a query that fills one section of a screen. */
export const SectionPlaceholder = ({query, lineCount}) => {
  const {t} = useTranslation();

  if (!query.error || query.isFetching) {
    return <Skeleton lineCounts={[lineCount]} />;
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={formatError(query.error)}
      actionLabel={t('common.tryAgain')}
      onAction={() => query.refetch()}
    />
  );
};
