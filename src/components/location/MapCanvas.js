import {StyleSheet, View} from 'react-native';
import {Icon} from '~components/common';
import {usePlatform} from '~context/PlatformContext';
import {createStyles} from '~context/ThemeContext';
import {radii, sizes} from '~theme';

const PIN_SPAN_KM = 0.5;
const PICKER_SPAN_KM = 1.5;
const AREA_SPAN_KM = 2.5;
// Rounding to two decimals moves a point by up to 790 m, so a 1 km radius always contains it.
const AREA_RADIUS_KM = 1;
const AREA_DIAMETER = (sizes.mapPreview * 2 * AREA_RADIUS_KM) / AREA_SPAN_KM;

/** Draws `children` over the centre of the map. Renders nothing without a Maps key. */
const MapCanvas = ({style, children, ...mapProps}) => {
  const styles = useStyles();
  const {MapView} = usePlatform();

  if (!MapView) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.canvas, style]}>
      <MapView style={StyleSheet.absoluteFill} {...mapProps} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</View>
    </View>
  );
};

const Pin = () => (
  <View style={useStyles().pin}>
    <Icon name="map-marker" size={sizes.touchTarget} color="mapMarker" />
  </View>
);

export const PinMap = ({center}) => (
  <MapCanvas center={center} spanKm={PIN_SPAN_KM} style={useStyles().preview}>
    <Pin />
  </MapCanvas>
);

export const DraggablePinMap = ({center, onCenterChange}) => (
  <MapCanvas
    center={center}
    spanKm={PICKER_SPAN_KM}
    onCenterChange={onCenterChange}
    style={useStyles().picker}>
    <Pin />
  </MapCanvas>
);

export const AreaMap = ({center}) => {
  const styles = useStyles();
  return (
    <MapCanvas center={center} spanKm={AREA_SPAN_KM} style={styles.preview}>
      <View style={styles.area} />
    </MapCanvas>
  );
};

const useStyles = createStyles(colors => ({
  canvas: {backgroundColor: colors.surfaceTint, borderRadius: radii.control, overflow: 'hidden'},
  preview: {height: sizes.mapPreview, pointerEvents: 'none'},
  picker: {flex: 1},
  overlay: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  // The glyph's tip is 10/24 of its size below its centre.
  pin: {transform: [{translateY: (-sizes.touchTarget * 10) / 24}]},
  area: {
    backgroundColor: colors.mapArea,
    borderColor: colors.mapMarker,
    borderRadius: radii.round,
    borderWidth: 1.5,
    height: AREA_DIAMETER,
    width: AREA_DIAMETER,
  },
}));
