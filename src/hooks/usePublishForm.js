import {nanoid} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {showToast} from '~redux/toastSlice';
import {useDefaultAddress} from './useDefaultAddress';
import {useDraftForm} from './useDraftForm';
import {useFormSubmit} from './useFormSubmit';
import {useMediaUpload} from './useMediaUpload';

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
  const getDefaultAddress = useDefaultAddress();
  const draft = useDraftForm(draftKey, () => ({
    ...blankValues,
    ...getDefaultAddress(),
    idempotencyKey: nanoid(),
  }));
  const sendWithMedia = useMediaUpload(draft.form);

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
