import {useTranslation} from 'react-i18next';
import {Badge} from './Badge';

const STATUS_TONES = {
  open: 'accent',
  sent: 'accent',
  hired: 'success',
  accepted: 'success',
  completed: 'neutral',
  declined: 'danger',
  cancelled: 'danger',
  closed: 'muted',
  expired: 'muted',
  withdrawn: 'muted',
};

/** Shows the status of a job, quote, material request or reply. */
export const StatusBadge = ({status}) => {
  const {t} = useTranslation();
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
};
