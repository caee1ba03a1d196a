import {useImperativeHandle} from 'react';
import {Camera, CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';

import {JPEG_QUALITY_PERCENT, MAX_PHOTO_SIDE_PX} from './photoFormat';

const saveResizedJpeg = async image => {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height));
  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  const filePath = await resizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT);
  return `file://${filePath}`;
};

/** @param {import('~context/platformTypes').CameraViewProps} props */
export const CameraView = ({ref, isActive, onError, style}) => {
  // The camera selects the supported resolution nearest to `targetResolution`.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const photo = await photoOutput.capturePhoto({}, {});
      try {
        return await saveResizedJpeg(await photo.toImageAsync());
      } finally {
        // `photo` holds a camera buffer until it is disposed.
        photo.dispose();
      }
    },
  }));

  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      onError={onError}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={style}
    />
  );
};
