import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, DetailScreen, Divider, NoCommissionBanner} from '~components/common';
import {ChosenOffer} from '~components/offers';
import {CollapsiblePost, PostAddress, PostAgainButton, PostPhotos} from '~components/posts';
import {useOwnRequest} from '~hooks/usePostQueries';
import {useRefetchOnFocus} from '~hooks/useRefetchOnFocus';
import {REQUEST_DRAFT_KEY} from '~redux/draftsSlice';
import {selectToday} from '~redux/marketSlice';
import {useListRequestRepliesQuery} from '~services/repliesApi';
import {joinFacts} from '~translations';
import {AcceptSheet} from './components/AcceptSheet';
import {OpenRequestReplies} from './components/OpenRequestReplies';
import {RequestItems} from './components/RequestItems';
import {RequestMenu} from './components/RequestMenu';
import {convertReplyToOffer} from './replyFormat';
import {getRequestCopyValues} from './requestForm';
import {formatRequestClosure, formatRequestSize, formatRequestTitle} from './requestFormat';

export const OwnRequestScreen = ({route}) => {
  const {requestId} = route.params;
  const {t} = useTranslation();
  const today = useSelector(selectToday);
  const [request, requestQuery] = useOwnRequest(requestId);
  const repliesQuery = useListRequestRepliesQuery(requestId);
  const [offerToAccept, setOfferToAccept] = useState(null);
  useRefetchOnFocus(repliesQuery);

  if (!request) {
    return <DetailScreen title={t('request.ownTitle')} query={requestQuery} />;
  }

  const replies = repliesQuery.currentData?.items;
  const replyCount = replies?.length ?? request.replyCount;
  const acceptedReply = replies?.find(reply => reply.id === request.acceptedReplyId);
  const isOpen = request.status === 'open';
  const isAccepted = request.status === 'accepted';
  const hasEnded = !isOpen && !isAccepted;

  const postAgainButton = hasEnded && (
    <PostAgainButton
      draftKey={REQUEST_DRAFT_KEY}
      routeName="PostRequest"
      values={getRequestCopyValues(request, today)}
    />
  );

  return (
    <DetailScreen
      title={t('request.ownTitle')}
      actions={<RequestMenu request={request} />}
      footer={postAgainButton}
      query={requestQuery}>
      {hasEnded && (
        <Banner tone="accent" icon="information-outline" message={formatRequestClosure(request)} />
      )}
      <CollapsiblePost
        post={request}
        icon="truck-outline"
        title={formatRequestTitle(request)}
        subtitle={joinFacts(
          formatRequestSize(request),
          isOpen && replyCount === 0 && t('request.replyCount', {count: 0}),
        )}
        isCollapsible={isAccepted || (isOpen && replyCount > 0)}>
        <RequestItems request={request} />
        <PostPhotos post={request} />
        <Divider />
        <PostAddress post={request} />
      </CollapsiblePost>
      {isOpen && (
        <>
          <OpenRequestReplies
            request={request}
            replyCount={replyCount}
            repliesQuery={repliesQuery}
            onAccept={setOfferToAccept}
          />
          <NoCommissionBanner message={t('promise.payShop')} />
        </>
      )}
      {isAccepted && (
        <ChosenOffer
          offer={acceptedReply && convertReplyToOffer(acceptedReply)}
          target={{requestId}}
          price={request.acceptedPrice}
          currency={request.currency}
          texts={{
            title: t('accept.yourShop'),
            privacyMessage: t('accept.sharedWithShop'),
            totalLabel: t('promise.youPayShop'),
          }}
        />
      )}
      <AcceptSheet
        request={request}
        replies={replies}
        offer={offerToAccept}
        onClose={() => setOfferToAccept(null)}
      />
    </DetailScreen>
  );
};
