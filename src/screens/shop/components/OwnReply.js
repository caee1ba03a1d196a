import {useTranslation} from 'react-i18next';
import {OwnOfferSection} from '~components/offers';
import {formatReplyTerms, getReplyDisplayStatus} from '~screens/materials/replyFormat';
import {useWithdrawReplyMutation} from '~services/repliesApi';

/** @param {{request: import('~services/generated/apiSchema').InboxRequest}} props */
export const OwnReply = ({request}) => {
  const {t} = useTranslation();
  const [withdrawReply] = useWithdrawReplyMutation();
  const reply = request.myReply;

  return (
    <OwnOfferSection
      offer={reply}
      price={reply.totalPrice}
      status={getReplyDisplayStatus(reply, request)}
      terms={formatReplyTerms(reply)}
      onWithdraw={() => withdrawReply(reply).unwrap()}
      texts={{
        title: t('reply.yourReply'),
        withdrawLabel: t('reply.withdraw'),
        withdrawnMessage: t('reply.withdrawn'),
      }}
    />
  );
};
