import {useTranslation} from 'react-i18next';
import {IconLabel, SectionPlaceholder} from '~components/common';
import {NextSteps} from '~components/posts';
import {ReplyComparison} from './ReplyComparison';

/** @param {{request: import('~services/generated/apiSchema').OwnerRequest}} props */
export const OpenRequestReplies = ({request, replyCount, repliesQuery, onAccept}) => {
  const {t} = useTranslation();
  const replies = repliesQuery.currentData?.items;

  if (replyCount === 0) {
    const steps = [
      {
        icon: 'storefront-outline',
        title: t('request.waitTitle'),
        message: t('request.waitMessage'),
      },
      {
        icon: 'shield-lock-outline',
        title: t('request.privateTitle'),
        message: t('welcome.privateMessage'),
      },
    ];
    return <NextSteps steps={steps} expiresAt={request.expiresAt} />;
  }
  if (!replies) {
    return <SectionPlaceholder query={repliesQuery} lineCount={4} />;
  }
  return (
    <>
      <ReplyComparison replies={replies} neededBy={request.neededBy} onAccept={onAccept} />
      <IconLabel icon="information-outline" label={t('reply.totalHint')} />
    </>
  );
};
