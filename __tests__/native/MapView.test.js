import './mockDeviceLibraries';

import {act, render, screen} from '@testing-library/react-native';
import GoogleMap from 'react-native-maps';

import {MapView} from '~native/MapView';

const DUBAI = {lat: 25.2, lng: 55.27};
const SHARJAH = {lat: 25.35, lng: 55.42};
const SHARJAH_REGION = {
  latitude: 25.35,
  longitude: 55.42,
  latitudeDelta: 0.02,
  longitudeDelta: 0.02,
};
const onCenterChange = jest.fn();

const EditableMap = ({center}) => (
  <MapView center={center} spanKm={2} onCenterChange={onCenterChange} />
);

const getMap = () => screen.UNSAFE_getByType(GoogleMap);

const emitMapReady = () => act(() => getMap().props.onMapReady());

test('the initial region spans spanKm from top to bottom', () => {
  render(<MapView center={DUBAI} spanKm={11.132} />);

  expect(getMap().props.initialRegion).toMatchObject({
    latitude: 25.2,
    longitude: 55.27,
    latitudeDelta: expect.closeTo(0.1, 5),
  });
});

test('gestures are disabled without onCenterChange', () => {
  render(<MapView center={DUBAI} spanKm={2} />);

  expect(getMap().props).toMatchObject({scrollEnabled: false, zoomEnabled: false});
});

test('a gesture reports the new center', () => {
  render(<EditableMap center={DUBAI} />);

  getMap().props.onRegionChangeComplete(SHARJAH_REGION, {isGesture: true});

  expect(onCenterChange).toHaveBeenCalledWith(SHARJAH);
});

test('a programmatic move is not reported', () => {
  render(<EditableMap center={DUBAI} />);

  getMap().props.onRegionChangeComplete(SHARJAH_REGION, {isGesture: false});

  expect(onCenterChange).not.toHaveBeenCalled();
});

test('a new center moves the camera', () => {
  render(<EditableMap center={DUBAI} />);
  emitMapReady();

  screen.rerender(<EditableMap center={SHARJAH} />);

  expect(getMap().instance.animateCamera).toHaveBeenCalledWith(
    {center: {latitude: 25.35, longitude: 55.42}},
    {duration: 250},
  );
});

test('a center that a gesture reported does not move the camera', () => {
  render(<EditableMap center={DUBAI} />);
  emitMapReady();
  getMap().props.onRegionChangeComplete(SHARJAH_REGION, {isGesture: true});

  screen.rerender(<EditableMap center={SHARJAH} />);

  expect(getMap().instance.animateCamera).not.toHaveBeenCalled();
});

test('a camera move is deferred until the map is ready', () => {
  render(<EditableMap center={DUBAI} />);
  screen.rerender(<EditableMap center={SHARJAH} />);
  expect(getMap().instance.animateCamera).not.toHaveBeenCalled();

  emitMapReady();

  expect(getMap().instance.animateCamera).toHaveBeenCalledTimes(1);
});
