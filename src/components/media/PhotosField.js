import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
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

const SourceTile = ({icon, label, onPress}) => (
  <Touchable aria-label={label} onPress={onPress} style={useStyles().sourceTile}>
    <Icon name={icon} />
    <Text variant="badge" weight="medium">
      {label}
    </Text>
  </Touchable>
);

/** The form field `photos`. With `requiredMessage` it needs at least one photo. */
export const PhotosField = ({label, maxCount, requiredMessage}) => {
  const {t} = useTranslation();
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
  const hasRoom = photos.length < maxCount;

  const addPhoto = async uri => {
    const fileName = `${nanoid()}.jpg`;
    await assignErrorCode(draftFiles.saveFile(uri, fileName), 'photo_failed');
    field.onChange([...getValues('photos'), {fileName}]);
  };

  const gallery = useAsyncAction(async () => {
    const picking = photoPicker.pickPhotos(maxCount - photos.length);
    for (const uri of await assignErrorCode(picking, 'photo_failed')) {
      await addPhoto(uri);
    }
  });

  const openCamera = async () => setIsCameraOpen(await cameraPermission.requestPermission());

  const renderControls = photo => (
    <>
      <UploadProgress attachment={photo} />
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
        columnCount={isNarrowLayout || maxCount === 1 ? 3 : 4}
        renderAccessory={renderControls}>
        {hasRoom && !cameraPermission.isDenied && (
          <SourceTile icon="camera-outline" label={t('media.camera')} onPress={openCamera} />
        )}
        {hasRoom && (
          <SourceTile icon="image-outline" label={t('media.gallery')} onPress={gallery.runAction} />
        )}
      </PhotoGrid>
      <ErrorBanner error={gallery.error} />
      {hasRoom && cameraPermission.isDenied && (
        <PermissionHint icon="camera-off-outline" message={t('media.cameraDenied')} />
      )}
      {isCameraOpen && (
        <CameraCapture onCapture={addPhoto} onClose={() => setIsCameraOpen(false)} />
      )}
    </FieldFrame>
  );
};

const useStyles = createStyles(colors => ({
  sourceTile: {
    alignItems: 'center',
    aspectRatio: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    borderStyle: 'dashed',
    borderWidth: 1,
    gap: spacing.xxs,
    justifyContent: 'center',
    width: '100%',
  },
}));
