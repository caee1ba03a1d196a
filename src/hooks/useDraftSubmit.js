import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {showToast} from '~redux/toastSlice';
import {useFormSubmit} from './useFormSubmit';
import {useMediaUpload} from './useMediaUpload';

/**
 * A form submission that uploads the draft's attachments and awaits
 * `sendRequest(values, mediaKeys)`, then discards the draft, shows `successMessage` and goes back.
 */
export const useDraftSubmit = (draft, sendRequest, successMessage) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sendWithMedia = useMediaUpload(draft.form);

  const sendValues = async values => {
    await sendWithMedia(mediaKeys => sendRequest(values, mediaKeys));
    draft.discardDraft();
    dispatch(showToast({title: successMessage}));
  };

  return useFormSubmit(draft.form, sendValues, () => navigation.goBack());
};
