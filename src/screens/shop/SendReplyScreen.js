import {useTranslation} from 'react-i18next';
import {Card, DetailScreen, Section} from '~components/common';
import {AmountField, NoteField} from '~components/forms';
import {EarningsBanner, OfferFormScreen} from '~components/offers';
import {useDraftForm} from '~hooks/useDraftForm';
import {useDraftSubmit} from '~hooks/useDraftSubmit';
import {useInboxRequest} from '~hooks/usePostQueries';
import {getReplyDraftKey} from '~redux/offerDrafts';
import {RequestItems} from '~screens/materials/components/RequestItems';
import {formatRequestTitle, formatRequestClosure} from '~screens/materials/requestFormat';
import {useSendReplyMutation} from '~services/repliesApi';
import {DeliveryTimeField} from './components/DeliveryTimeField';
import {buildReplyBody, getReplyValues} from './replyForm';

/** @param {{request: import('~services/generated/apiSchema').InboxRequest}} props */
const ReplyForm = ({request}) => {
  const {t} = useTranslation();
  const [sendReply] = useSendReplyMutation();
  const draft = useDraftForm(
    getReplyDraftKey(request.id),
    () => getReplyValues(request.myReply),
    'onChange',
  );

  const sendValues = values =>
    sendReply({requestId: request.id, body: buildReplyBody(values)}).unwrap();
  const submission = useDraftSubmit(draft, sendValues, t('reply.sent'));

  return (
    <OfferFormScreen
      title={request.myReply?.status === 'sent' ? t('reply.edit') : t('reply.send')}
      subtitle={formatRequestTitle(request)}
      draft={draft}
      submission={submission}
      submitLabel={t('reply.send')}
      closedMessage={formatRequestClosure(request)}>
      <Card>
        <AmountField
          autoFocus
          name="price"
          variant="display"
          label={t('reply.totalPrice')}
          hint={t('reply.totalHint')}
        />
        <EarningsBanner />
      </Card>
      <Card>
        <DeliveryTimeField neededBy={request.neededBy} />
        <NoteField name="note" label={t('offers.note')} placeholder={t('reply.notePlaceholder')} />
      </Card>
      <Section title={t('inbox.requestTitle')}>
        <Card>
          <RequestItems request={request} />
        </Card>
      </Section>
    </OfferFormScreen>
  );
};

export const SendReplyScreen = ({route}) => {
  const {t} = useTranslation();
  const [request, requestQuery] = useInboxRequest(route.params.requestId);

  if (!request) {
    return <DetailScreen title={t('reply.send')} query={requestQuery} />;
  }
  return <ReplyForm request={request} />;
};
