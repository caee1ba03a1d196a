import {useTranslation} from 'react-i18next';
import {Sheet} from '~components/common';
import {OfferConfirmation} from '~components/comparison';
import {useAcceptReplyMutation} from '~services/requestsApi';
import {formatName, isolateText} from '~translations';

/** @import {OwnerRequest, ReplyWithShop} from '~services/generated/apiSchema' */

const getUnavailableCode = (request, offer, currentReplies) => {
  if (request.status === 'accepted') {
    return 'request_already_accepted';
  }
  if (request.status !== 'open') {
    return 'request_not_open';
  }
  return currentReplies.some(({id}) => id === offer.id) ? null : 'reply_unavailable';
};

/**
 * `offer` is the reply that the user tapped, so an edit by the shop never changes the shown total.
 *
 * @param {{request: OwnerRequest, replies?: ReplyWithShop[]}} props
 */
export const AcceptSheet = ({request, replies, offer, onClose}) => {
  const {t} = useTranslation();
  const [acceptReply] = useAcceptReplyMutation();

  const confirmAcceptance = async () => {
    await acceptReply({requestId: request.id, replyId: offer.id}).unwrap();
    onClose();
  };

  return (
    <Sheet isVisible={offer !== null} onClose={onClose}>
      {offer && (
        <OfferConfirmation
          key={offer.id}
          offer={offer}
          unavailableCode={getUnavailableCode(request, offer, replies)}
          isChosen={request.acceptedReplyId === offer.id}
          texts={{
            title: t('accept.title', {name: isolateText(formatName(offer.name))}),
            totalLabel: t('promise.youPayShop'),
            privacyMessage: t('accept.privacy'),
            declineMessage:
              replies.length > 1 && t('accept.othersDeclined', {count: replies.length - 1}),
            confirmLabel: t('accept.confirm'),
          }}
          onConfirm={confirmAcceptance}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
};
