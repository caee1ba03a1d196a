import {useTranslation} from 'react-i18next';
import {Divider, ValueRow} from '~components/common';
import {CollapsiblePost, PostAddress, PostNote, PostPhotos} from '~components/posts';
import {TRADE_ICONS} from '~config/catalog';
import {formatBudget, formatRelativeTime, joinFacts} from '~translations';
import {JobProgress} from './JobProgress';

/** @param {{job: import('~services/generated/apiSchema').OwnerJob}} props */
export const JobSummary = ({job, hasComparison, hasPro}) => {
  const {t} = useTranslation();
  const budget = formatBudget(job);
  const isWaiting = job.status === 'open' && !hasComparison;
  const detail = isWaiting ? t('job.quoteCount', {count: 0}) : formatRelativeTime(job.createdAt);
  const subtitle =
    hasComparison && budget
      ? t('job.budgetSummary', {budget})
      : joinFacts(t(`trades.${job.trade}`), detail);

  return (
    <CollapsiblePost
      post={job}
      icon={TRADE_ICONS[job.trade]}
      title={job.title}
      subtitle={subtitle}
      isCollapsible={hasComparison || hasPro}
      footer={hasPro && <JobProgress isCompleted={job.status === 'completed'} />}>
      <PostPhotos post={job} />
      <PostNote record={job} text={job.description} />
      <ValueRow label={t('job.budget')} value={budget ?? t('job.noBudget')} />
      <ValueRow
        label={t('jobForm.urgency')}
        value={job.urgency === 'urgent' ? t('job.urgent') : t('jobForm.normal')}
      />
      <Divider />
      <PostAddress post={job} />
    </CollapsiblePost>
  );
};
