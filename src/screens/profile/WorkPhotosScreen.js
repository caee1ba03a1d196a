import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Confirmation,
  DetailScreen,
  EmptyState,
  Sheet,
  UserText,
} from '~components/common';
import {PhotoGrid, RemovePhotoButton} from '~components/media';
import {MAX_WORK_PHOTO_COUNT} from '~config/limits';
import {useDeleteWorkPhotoMutation, useGetProQuery} from '~services/prosApi';
import {spacing} from '~theme';

export const WorkPhotosScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const proQuery = useGetProQuery(route.params.proId);
  const [deleteWorkPhoto] = useDeleteWorkPhotoMutation();
  const [photoToDelete, setPhotoToDelete] = useState(null);
  const photos = proQuery.currentData?.workPhotos;

  if (!photos) {
    return <DetailScreen title={t('workPhotos.title')} query={proQuery} />;
  }

  const isFull = photos.length >= MAX_WORK_PHOTO_COUNT;

  const openForm = () => navigation.navigate('AddWorkPhoto');
  const closeSheet = () => setPhotoToDelete(null);

  const deletePhoto = async () => {
    await deleteWorkPhoto(photoToDelete.id).unwrap();
    closeSheet();
  };

  const renderControls = photo => (
    <>
      {Boolean(photo.caption) && (
        <UserText variant="caption" color="textSecondary" numberOfLines={2} style={styles.caption}>
          {photo.caption}
        </UserText>
      )}
      <RemovePhotoButton onPress={() => setPhotoToDelete(photo)} />
    </>
  );

  const footer = isFull ? (
    <Banner icon="information-outline" message={t('errors.work_photo_limit_reached')} />
  ) : (
    <Button icon="plus" label={t('workPhotos.add')} onPress={openForm} />
  );

  return (
    <DetailScreen
      title={t('workPhotos.title')}
      subtitle={t('workPhotos.usage', {value: photos.length, max: MAX_WORK_PHOTO_COUNT})}
      footer={photos.length > 0 && footer}
      query={proQuery}>
      {photos.length > 0 ? (
        <PhotoGrid
          photos={photos}
          columnCount={2}
          aspectRatio={4 / 3}
          renderAccessory={renderControls}
        />
      ) : (
        <EmptyState
          illustration="photos"
          title={t('pro.noPhotos')}
          message={t('workPhotos.emptyMessage')}
          actionLabel={t('workPhotos.add')}
          onAction={openForm}
        />
      )}
      <Sheet isVisible={photoToDelete !== null} onClose={closeSheet}>
        <Confirmation
          isDestructive
          title={t('workPhotos.deleteTitle')}
          message={t('workPhotos.deleteMessage')}
          confirmLabel={t('workPhotos.delete')}
          cancelLabel={t('common.keep')}
          onConfirm={deletePhoto}
          onCancel={closeSheet}
        />
      </Sheet>
    </DetailScreen>
  );
};

const styles = StyleSheet.create({caption: {marginBottom: spacing.sm}});
