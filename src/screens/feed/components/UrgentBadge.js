import {useTranslation} from 'react-i18next';
import {Badge} from '~components/common';

export const UrgentBadge = ({job}) => {
  const {t} = useTranslation();
  return job.urgency === 'urgent' && <Badge tone="danger" icon="flash" label={t('job.urgent')} />;
};
