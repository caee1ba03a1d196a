import {formatPrice} from './format';
import {i18n} from './i18n';

const NOTICE_STYLES = {
  'job.created': {icon: 'map-marker-radius-outline', tone: 'neutral'},
  'job.hired': {icon: 'handshake-outline', tone: 'success'},
  'job.cancelled': {icon: 'close-circle-outline', tone: 'danger'},
  'job.completed': {icon: 'check-circle-outline', tone: 'success'},
  'job.expired': {icon: 'clock-outline', tone: 'muted'},
  'quote.created': {icon: 'tag-outline', tone: 'accent'},
  'quote.withdrawn': {icon: 'tag-off-outline', tone: 'muted'},
  'quote.declined': {icon: 'tag-remove-outline', tone: 'muted'},
  'review.created': {icon: 'star-outline', tone: 'accent'},
  'request.created': {icon: 'truck-outline', tone: 'neutral'},
  'request.closed': {icon: 'close-circle-outline', tone: 'muted'},
  'request.expired': {icon: 'clock-outline', tone: 'muted'},
  'reply.created': {icon: 'tag-outline', tone: 'accent'},
  'reply.withdrawn': {icon: 'tag-off-outline', tone: 'muted'},
  'reply.accepted': {icon: 'handshake-outline', tone: 'success'},
  'reply.declined': {icon: 'tag-remove-outline', tone: 'muted'},
};

// A newer server can send an event type that this release does not know.
const UNKNOWN_NOTICE_STYLE = {icon: 'bell-outline', tone: 'neutral'};

/**
 * Returns the text, icon and navigation target of a push notice or a stored notification.
 *
 * @param {import('~services/generated/apiSchema').StoredNotification} notice
 */
export const describeNotice = ({type, jobId, requestId, subject, amount, currency, stars}) => ({
  ...(NOTICE_STYLES[type] ?? UNKNOWN_NOTICE_STYLE),
  title: i18n.t([`notices.${type}`, 'notifications.update'], {
    price: amount && formatPrice(amount, currency),
    stars,
  }),
  body: subject || null,
  target: jobId ? {jobId} : {requestId},
});
