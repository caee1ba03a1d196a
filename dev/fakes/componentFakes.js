/**
 * Each fake passes its props to a host element. A test finds the element by `testID`, reads its
 * props, and calls a handler with `fireEvent`: `fireEvent(map, 'centerChange', {lat, lng})`.
 */
import {useImperativeHandle} from 'react';
import {Image, View} from 'react-native';

export const CAPTURED_PHOTO_URI = 'file:///cache/captured-photo.jpg';

export const FakeCameraView = ({ref, ...props}) => {
  useImperativeHandle(ref, () => ({capturePhoto: async () => CAPTURED_PHOTO_URI}));

  return <View testID="camera-view" {...props} />;
};

/** `seekTo` reports the new position through `onProgress`. */
export const FakeAudioPlayer = ({ref, ...props}) => {
  useImperativeHandle(ref, () => ({seekTo: props.onProgress}));

  return <View testID="audio-player" {...props} />;
};

export const FakeAuthenticatedImage = ({uri, headers, ...imageProps}) => (
  <Image testID="authenticated-image" {...imageProps} source={{uri, headers}} />
);

export const FakeMapView = props => <View testID="map-view" {...props} />;

export const FakeCalendar = props => <View testID="calendar" {...props} />;
