import {useTranslation} from 'react-i18next';
import {Badge} from '~components/common';

/** @param {{job: import('~services/generated/apiSchema').FeedJob}} props */
export const UrgentBadge = ({job}) => {
  const {t} = useTranslation();
  return job.urgency === 'urgent' && <Badge tone="danger" icon="flash" label={t('job.urgent')} />;
};
