// Mercator projection. One map unit is 1 km at the equator; `y` increases southwards.
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const getKmPerMapUnit = lat => Math.cos(lat * RADIANS_PER_DEGREE);

export const projectCoordinates = ({lat, lng}) => ({
  x: EARTH_RADIUS_KM * lng * RADIANS_PER_DEGREE,
  y: -EARTH_RADIUS_KM * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
});

export const unprojectPoint = ({x, y}) => ({
  lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_KM)) / RADIANS_PER_DEGREE,
  lng: x / EARTH_RADIUS_KM / RADIANS_PER_DEGREE,
});
