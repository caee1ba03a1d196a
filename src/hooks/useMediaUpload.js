import {useDispatch} from 'react-redux';
import {usePlatform} from '~context/PlatformContext';
import {clearUploadProgress, setUploadProgress} from '~redux/mediaSlice';
import {useUploadMediaMutation} from '~services/mediaApi';
import {AppError} from '~utils/AppError';
import {getMediaKeys, listAttachments} from '~utils/attachments';

const getMimeType = fileName => (fileName.endsWith('.m4a') ? 'audio/mp4' : 'image/jpeg');

/** Replaces each attachment of `form` with `mapAttachment(attachment)`. Null removes it. */
const updateAttachments = (form, mapAttachment) => {
  const {photos, voice} = form.getValues();
  if (photos) {
    form.setValue('photos', photos.map(mapAttachment).filter(Boolean));
  }
  if (voice) {
    form.setValue('voice', mapAttachment(voice));
  }
};

/**
 * Returns `sendWithMedia(sendRequest)`, which uploads the attachments of `form` and then calls
 * `sendRequest({photoKeys, voiceKey})`. The form keeps each key, so a retry skips uploaded files.
 */
export const useMediaUpload = form => {
  const dispatch = useDispatch();
  const {draftFiles} = usePlatform();
  const [uploadMedia] = useUploadMediaMutation();

  const uploadFile = async fileName => {
    const reportProgress = fraction => dispatch(setUploadProgress({fileName, fraction}));
    const uploadPart = draftFiles.getUploadPart(fileName, getMimeType(fileName));
    const {key} = await uploadMedia({uploadPart, onProgress: reportProgress}).unwrap();
    reportProgress(1);
    updateAttachments(form, item => (item.fileName === fileName ? {...item, mediaKey: key} : item));
  };

  const uploadPendingFiles = async () => {
    const storedFileNames = await draftFiles.listFileNames();
    const isMissing = item => !item.mediaKey && !storedFileNames.includes(item.fileName);
    const pendingItems = listAttachments(form.getValues()).filter(item => !item.mediaKey);
    if (pendingItems.some(isMissing)) {
      updateAttachments(form, item => (isMissing(item) ? null : item));
      throw new AppError('media_unavailable');
    }

    pendingItems.forEach(({fileName}) => dispatch(setUploadProgress({fileName, fraction: 0})));
    try {
      // In sequence: on a weak connection, parallel uploads would all time out together.
      for (const {fileName} of pendingItems) {
        await uploadFile(fileName);
      }
    } finally {
      dispatch(clearUploadProgress());
    }
    return getMediaKeys(form.getValues());
  };

  const sendWithMedia = async sendRequest => {
    const mediaKeys = await uploadPendingFiles();
    try {
      return await sendRequest(mediaKeys);
    } catch (error) {
      if (error.code !== 'media_unavailable') {
        throw error;
      }
      // The server deletes an upload that stays unattached for 7 days.
      updateAttachments(form, item => (item.fileName ? {...item, mediaKey: null} : item));
      return sendRequest(await uploadPendingFiles());
    }
  };

  return sendWithMedia;
};
