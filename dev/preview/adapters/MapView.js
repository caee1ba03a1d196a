import {useRef, useState} from 'react';
import {View} from 'react-native';
import {getKmPerMapUnit, projectCoordinates, unprojectPoint} from './map/projection';
import {StreetPattern} from './map/StreetPattern';
import './map/map.css';

/** @param {import('~context/platformTypes').MapViewProps} props */
export const MapView = ({center, spanKm, onCenterChange, style}) => {
  const [size, setSize] = useState({width: 1, height: 1});
  const [draggedPoint, setDraggedPoint] = useState(null);
  const dragStartRef = useRef(null);

  const centerPoint = projectCoordinates(center);
  const {x, y} = draggedPoint ?? centerPoint;
  const height = spanKm / getKmPerMapUnit(center.lat);
  const unitsPerPixel = height / size.height;
  const width = size.width * unitsPerPixel;

  const updateSize = ({nativeEvent: {layout}}) => {
    // A screen that is covered by another one has a height of 0.
    if (layout.height > 0) {
      setSize(layout);
    }
  };

  const startDrag = event => {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragStartRef.current = {x: event.clientX, y: event.clientY};
  };

  const updateDrag = event => {
    if (dragStartRef.current) {
      setDraggedPoint({
        x: centerPoint.x - (event.clientX - dragStartRef.current.x) * unitsPerPixel,
        y: centerPoint.y - (event.clientY - dragStartRef.current.y) * unitsPerPixel,
      });
    }
  };

  const endDrag = () => {
    if (draggedPoint) {
      onCenterChange(unprojectPoint(draggedPoint));
    }
    dragStartRef.current = null;
    setDraggedPoint(null);
  };

  return (
    <View testID="map-view" style={style} onLayout={updateSize}>
      <svg
        className={onCenterChange ? 'map map-draggable' : 'map'}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        onPointerDown={onCenterChange && startDrag}
        onPointerMove={updateDrag}
        onLostPointerCapture={endDrag}>
        <StreetPattern center={{x, y}} radius={Math.hypot(width, height) / 2} />
      </svg>
    </View>
  );
};
