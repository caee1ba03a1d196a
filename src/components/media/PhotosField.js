import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ErrorBanner, Icon, Text, Touchable} from '~components/common';
import {FieldFrame, PermissionHint, useField} from '~components/forms';
import {usePlatform} from '~context/PlatformContext';
import {createStyles} from '~context/ThemeContext';
import {useAsyncAction} from '~hooks/useAsyncAction';
import {useIsNarrowLayout} from '~hooks/useIsNarrowLayout';
import {usePermission} from '~hooks/usePermission';
import {radii, spacing} from '~theme';
import {assignErrorCode} from '~utils/AppError';
import {CameraCapture} from './CameraCapture';
import {PhotoGrid} from './PhotoGrid';
import {RemovePhotoButton} from './RemovePhotoButton';
import {UploadProgress} from './UploadProgress';

const getGridLayout = ({maxCount, canAddPhoto, isNarrowLayout}) => {
  if (maxCount > 1) {
    return {columnCount: isNarrowLayout ? 3 : 4, aspectRatio: 1};
  }
  return {columnCount: canAddPhoto ? 2 : 1, aspectRatio: 3 / 2};
};

const SourceTile = ({icon, label, aspectRatio, onPress}) => (
  <Touchable aria-label={label} onPress={onPress} style={[useStyles().sourceTile, {aspectRatio}]}>
    <Icon name={icon} />
    <Text variant="badge" weight="medium">
      {label}
    </Text>
  </Touchable>
);

/** The form field `photos`. With `requiredMessage` it needs at least one photo. */
export const PhotosField = ({label, maxCount, requiredMessage}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {draftFiles, photoPicker} = usePlatform();
  const {getValues} = useFormContext();
  const isNarrowLayout = useIsNarrowLayout();
  const cameraPermission = usePermission('camera');
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const field = useField({
    name: 'photos',
    validate: attachments => (attachments.length > 0 ? undefined : requiredMessage),
  });
  const photos = field.value;
  const canAddPhoto = photos.length < maxCount;
  const {columnCount, aspectRatio} = getGridLayout({maxCount, canAddPhoto, isNarrowLayout});

  const addPhoto = async uri => {
    const fileName = `${nanoid()}.jpg`;
    await assignErrorCode(draftFiles.saveFile(uri, fileName), 'photo_failed');
    field.onChange([...getValues('photos'), {fileName}]);
  };

  const galleryImport = useAsyncAction(async () => {
    const urisPromise = photoPicker.pickPhotos(maxCount - photos.length);
    for (const uri of await assignErrorCode(urisPromise, 'photo_failed')) {
      await addPhoto(uri);
    }
  });

  const openCamera = async () => setIsCameraOpen(await cameraPermission.requestPermission());

  const renderControls = photo => (
    <>
      <View style={styles.progress}>
        <UploadProgress attachment={photo} />
      </View>
      <RemovePhotoButton onPress={() => field.onChange(photos.filter(item => item !== photo))} />
    </>
  );

  return (
    <FieldFrame
      ref={field.frameRef}
      label={label}
      note={maxCount > 1 ? t('format.fraction', {value: photos.length, max: maxCount}) : null}
      errorMessage={field.errorMessage}>
      <PhotoGrid
        photos={photos}
        columnCount={columnCount}
        aspectRatio={aspectRatio}
        renderAccessory={renderControls}>
        {canAddPhoto && !cameraPermission.isDenied && (
          <SourceTile
            icon="camera-outline"
            label={t('media.camera')}
            aspectRatio={aspectRatio}
            onPress={openCamera}
          />
        )}
        {canAddPhoto && (
          <SourceTile
            icon="image-outline"
            label={t('media.gallery')}
            aspectRatio={aspectRatio}
            onPress={galleryImport.runAction}
          />
        )}
      </PhotoGrid>
      <ErrorBanner error={galleryImport.error} />
      {canAddPhoto && cameraPermission.isDenied && (
        <PermissionHint icon="camera-off-outline" message={t('media.cameraDenied')} />
      )}
      {isCameraOpen && (
        <CameraCapture onCapture={addPhoto} onClose={() => setIsCameraOpen(false)} />
      )}
    </FieldFrame>
  );
};

const useStyles = createStyles(colors => ({
  progress: {bottom: spacing.md, end: spacing.md, position: 'absolute', start: spacing.md},
  sourceTile: {
    alignItems: 'center',
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    borderStyle: 'dashed',
    borderWidth: 1,
    gap: spacing.xxs,
    justifyContent: 'center',
    width: '100%',
  },
}));
