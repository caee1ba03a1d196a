import {launchImageLibrary} from 'react-native-image-picker';

import {JPEG_QUALITY_PERCENT, MAX_PHOTO_SIDE_PX} from './photoFormat';

/** @type {import('~context/platformTypes').PhotoPicker} */
export const photoPicker = {
  pickPhotos: async limit => {
    // The library treats `selectionLimit: 0` as unlimited.
    if (limit < 1) {
      return [];
    }
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      maxWidth: MAX_PHOTO_SIDE_PX,
      maxHeight: MAX_PHOTO_SIDE_PX,
      quality: JPEG_QUALITY_PERCENT / 100,
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return [];
    }
    if (response.errorCode) {
      throw new Error(`launchImageLibrary failed: ${response.errorMessage ?? response.errorCode}`);
    }
    // Pickers before Android 13 can ignore `selectionLimit`.
    return response.assets.slice(0, limit).map(asset => asset.uri);
  },
};
