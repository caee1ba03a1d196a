import {useTranslation} from 'react-i18next';
import {Banner, Card} from '~components/common';
import {FormScreen, TextField} from '~components/forms';
import {PhotosField} from '~components/media';
import {MAX_CAPTION_LENGTH} from '~config/limits';
import {useDraftForm} from '~hooks/useDraftForm';
import {useDraftSubmit} from '~hooks/useDraftSubmit';
import {useAddWorkPhotoMutation} from '~services/prosApi';
import {trimToNull} from '~utils/text';

export const AddWorkPhotoScreen = () => {
  const {t} = useTranslation();
  const [addWorkPhoto] = useAddWorkPhotoMutation();
  const draft = useDraftForm('workPhoto', () => ({photos: [], caption: ''}));

  const sendPhoto = ({caption}, {photoKeys}) =>
    addWorkPhoto({mediaKey: photoKeys[0], caption: trimToNull(caption)}).unwrap();
  const submission = useDraftSubmit(draft, sendPhoto, t('workPhotos.added'));

  return (
    <FormScreen
      title={t('workPhotos.add')}
      draft={draft}
      submission={submission}
      submitLabel={t('workPhotos.addToProfile')}>
      <Card>
        <PhotosField
          label={t('workPhotos.photo')}
          maxCount={1}
          requiredMessage={t('validation.photoRequired')}
        />
        <TextField
          isPublic
          name="caption"
          label={t('workPhotos.caption')}
          note={t('common.optional')}
          placeholder={t('workPhotos.captionPlaceholder')}
          maxLength={MAX_CAPTION_LENGTH}
        />
      </Card>
      <Banner icon="eye-outline" message={t('workPhotos.visibility')} />
    </FormScreen>
  );
};
