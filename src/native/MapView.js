import {useEffect, useRef, useState} from 'react';
import {StyleSheet, useColorScheme, View} from 'react-native';
import GoogleMap, {PROVIDER_GOOGLE} from 'react-native-maps';

const KM_PER_LATITUDE_DEGREE = 111.32;
const CAMERA_ANIMATION_MS = 250;

/** The map fits the whole region into the view, so a narrow region lets the height set the zoom. */
const createRegion = ({lat, lng}, spanKm) => {
  const latitudeDelta = spanKm / KM_PER_LATITUDE_DEGREE;
  return {latitude: lat, longitude: lng, latitudeDelta, longitudeDelta: latitudeDelta / 10};
};

/** @param {import('~context/platformTypes').MapViewProps} props */
export const MapView = ({center, spanKm, onCenterChange, style}) => {
  const colorScheme = useColorScheme();
  const mapRef = useRef(null);
  const cameraCenterRef = useRef(center);
  const [initialRegion] = useState(() => createRegion(center, spanKm));
  const [isMapReady, setIsMapReady] = useState(false);
  const isInteractive = Boolean(onCenterChange);
  const {lat, lng} = center;

  useEffect(() => {
    const isCentered = cameraCenterRef.current.lat === lat && cameraCenterRef.current.lng === lng;
    // Android discards camera commands that arrive before `onMapReady`.
    if (isMapReady && !isCentered) {
      cameraCenterRef.current = {lat, lng};
      mapRef.current.animateCamera(
        {center: {latitude: lat, longitude: lng}},
        {duration: CAMERA_ANIMATION_MS},
      );
    }
  }, [isMapReady, lat, lng]);

  const reportGesture = (region, {isGesture}) => {
    if (isGesture && isInteractive) {
      cameraCenterRef.current = {lat: region.latitude, lng: region.longitude};
      onCenterChange(cameraCenterRef.current);
    }
  };

  return (
    <View pointerEvents={isInteractive ? 'auto' : 'none'} style={style}>
      <GoogleMap
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        userInterfaceStyle={colorScheme === 'dark' ? 'dark' : 'light'}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        scrollDuringRotateOrZoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeComplete={reportGesture}
        style={styles.map}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  map: {flex: 1, direction: 'ltr'},
});
