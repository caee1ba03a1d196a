import './mockDeviceLibraries';

import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {usePhotoOutput} from 'react-native-vision-camera';

import {CameraView} from '~native/CameraView';

const renderCamera = ({width = 1440, height = 1920} = {}) => {
  const resizedImage = {saveToTemporaryFileAsync: async format => `/app/cache/photo.${format}`};
  const image = {width, height, resizeAsync: jest.fn(async () => resizedImage)};
  const photo = {toImageAsync: jest.fn(async () => image), dispose: jest.fn()};
  usePhotoOutput.mockReturnValue({capturePhoto: async () => photo});
  const cameraRef = createRef();
  const onError = jest.fn();
  render(<CameraView ref={cameraRef} isActive onError={onError} />);
  return {camera: cameraRef.current, photo, image, onError};
};

test('capturePhoto resolves with the file URI of a JPEG', async () => {
  const {camera} = renderCamera();

  expect(await camera.capturePhoto()).toBe('file:///app/cache/photo.jpg');
});

test.each([
  [1440, 1920, 1200, 1600],
  [4032, 2268, 1600, 900],
  [480, 640, 480, 640],
])('a %d×%d photo is saved at %d×%d', async (width, height, expectedWidth, expectedHeight) => {
  const {camera, image} = renderCamera({width, height});

  await camera.capturePhoto();

  expect(image.resizeAsync).toHaveBeenCalledWith(expectedWidth, expectedHeight);
});

test('the camera buffer is released when decoding fails', async () => {
  const {camera, photo} = renderCamera();
  photo.toImageAsync.mockRejectedValue(new Error('Failed to get Image data!'));

  await expect(camera.capturePhoto()).rejects.toThrow('Failed to get Image data!');

  expect(photo.dispose).toHaveBeenCalled();
});

test('a missing camera is reported to onError', () => {
  const {onError} = renderCamera();
  const error = new Error('No CameraDevice exists at position "back"!');

  screen.root.props.onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
