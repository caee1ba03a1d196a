import {useImperativeHandle} from 'react';
import {Image} from 'react-native';
// Inlined, so that the camera also works while the browser is offline.
import samplePhotoUri from '../../media/sink-leak.jpg?inline';

/** @param {import('~context/platformTypes').CameraViewProps} props */
export const CameraView = ({ref, style}) => {
  useImperativeHandle(ref, () => ({capturePhoto: async () => samplePhotoUri}), []);

  return <Image source={{uri: samplePhotoUri}} resizeMode="cover" style={style} />;
};
