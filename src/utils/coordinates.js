import {normalizeNumericText} from './text';

// Five decimals locate a point to about one metre.
const DECIMAL_COUNT = 5;
const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`(-?${NUMBER})(?:°(?:\s*(${NUMBER})['′’](?:\s*(${NUMBER})["″”])?)?)?`;
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?${ANGLE}\s*([NS])?[,;\s]+${ANGLE}\s*([EW])?\)?$`,
  'i',
);

const convertToDegrees = ([degrees, minutes = 0, seconds = 0, hemisphere = '']) => {
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  const isNegative = degrees.startsWith('-') || /[SW]/i.test(hemisphere);
  return isNegative ? -magnitude : magnitude;
};

export const roundCoordinates = ({lat, lng}) => ({
  lat: Number(lat.toFixed(DECIMAL_COUNT)),
  lng: Number(lng.toFixed(DECIMAL_COUNT)),
});

/**
 * Parses "latitude, longitude" in decimal degrees or in degrees, minutes and seconds.
 *
 * @returns {import('~context/platformTypes').Coordinates | null}
 */
export const parseCoordinates = text => {
  const normalizedText = normalizeNumericText(text);
  const match = normalizedText.match(PAIR_PATTERN);
  // Without a point or a degree sign, "25,11" is more likely one number with a decimal comma.
  if (!match || !/[.°]/.test(normalizedText)) {
    return null;
  }
  const lat = convertToDegrees(match.slice(1, 5));
  const lng = convertToDegrees(match.slice(5, 9));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? roundCoordinates({lat, lng}) : null;
};

export const formatCoordinates = ({lat, lng}) =>
  `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`;
