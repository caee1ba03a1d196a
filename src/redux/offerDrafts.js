import {feedApi} from '~services/feedApi';
import {inboxApi} from '~services/inboxApi';
import {listAttachments} from '~utils/attachments';
import {removeDraft, selectDraft} from './draftsSlice';

const POST_ENDPOINTS_BY_DRAFT_KIND = {
  quote: feedApi.endpoints.getFeedJob,
  reply: inboxApi.endpoints.getInboxRequest,
};

export const getQuoteDraftKey = jobId => `quote:${jobId}`;
export const getReplyDraftKey = requestId => `reply:${requestId}`;

// `deleteUnusedDraftFiles` would also delete the files of an open edit form, which has no draft.
const deleteDraftWithFiles =
  draftKey =>
  async (dispatch, getState, {platform: {draftFiles}}) => {
    const attachments = listAttachments(selectDraft(getState(), draftKey) ?? {});
    const fileNames = attachments.map(attachment => attachment.fileName).filter(Boolean);
    dispatch(removeDraft(draftKey));
    await Promise.all(fileNames.map(fileName => draftFiles.deleteFile(fileName)));
  };

/** Fetches the post of each unsent quote or reply, and deletes the draft if the post has closed. */
export const deleteObsoleteOfferDrafts = () => async (dispatch, getState) => {
  for (const draftKey of Object.keys(getState().drafts.valuesByKey)) {
    const [draftKind, postId] = draftKey.split(':');
    const endpoint = POST_ENDPOINTS_BY_DRAFT_KIND[draftKind];
    if (!endpoint) {
      continue;
    }
    const {data: post, isSuccess} = await dispatch(
      endpoint.initiate(postId, {forceRefetch: true, subscribe: false}),
    );
    // `post` is null if the user can no longer see it.
    if (isSuccess && post?.status !== 'open') {
      await dispatch(deleteDraftWithFiles(draftKey));
    }
  }
};
