import {nanoid} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useStore} from 'react-redux';
import {showToast} from '~redux/toastSlice';
import {getMediaKeys} from '~utils/attachments';
import {useDefaultAddress} from './useDefaultAddress';
import {useDraftForm} from './useDraftForm';
import {useFormSubmit} from './useFormSubmit';
import {useMediaUpload} from './useMediaUpload';
import {selectCachedOwnPosts} from './usePostQueries';

const hasChanges = (post, body) =>
  Object.keys(body).some(field => JSON.stringify(post[field]) !== JSON.stringify(body[field]));

/**
 * The draft and the submission of a new job or material request. The draft's `idempotencyKey` makes a
 * retry return the post of an earlier attempt whose response was lost; edits made since that attempt
 * are then saved with `updatePost`.
 */
export const usePublishForm = ({
  draftKey,
  blankValues,
  buildBody,
  createPost,
  updatePost,
  onPublished,
}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const getDefaultAddress = useDefaultAddress();
  const draft = useDraftForm(draftKey, () => ({
    ...blankValues,
    ...getDefaultAddress(),
    idempotencyKey: nanoid(),
  }));
  const sendWithMedia = useMediaUpload(draft.form);

  // A draft that is already a listed post is not restored: typing a new post over it would be saved
  // as an edit of that post.
  const resetPublishedDraft = useEffectEvent(() => {
    const values = draft.form.getValues();
    const post = selectCachedOwnPosts(store.getState()).find(
      ({idempotencyKey}) => idempotencyKey === values.idempotencyKey,
    );
    if (post && !hasChanges(post, buildBody(values, getMediaKeys(values)))) {
      draft.resetDraft();
    }
  });
  useEffect(() => resetPublishedDraft(), []);

  const publishBody = async (body, idempotencyKey) => {
    const post = await createPost({body, idempotencyKey}).unwrap();

    if (post.isRepeat && hasChanges(post, body)) {
      const {error} = await updatePost(post.id, body);
      if (error?.status === 409) {
        // The post can no longer be edited. With a new key the draft can become a separate post.
        draft.form.setValue('idempotencyKey', nanoid());
        dispatch(
          showToast({title: t('posts.editsRefused'), icon: 'alert-outline', tone: 'accent'}),
        );
        return post;
      }
      if (error) {
        throw error;
      }
    }

    draft.discardDraft();
    dispatch(showToast({title: t('posts.published')}));
    return post;
  };

  const publishValues = values =>
    sendWithMedia(mediaKeys => publishBody(buildBody(values, mediaKeys), values.idempotencyKey));

  return {draft, submission: useFormSubmit(draft.form, publishValues, onPublished)};
};
