import {formatFieldNumber} from '~translations';
import {readNumber} from '~utils/numbers';

/** @import {Account, ProfileInput} from '~services/generated/apiSchema' */

const DEFAULT_RADIUS_KM = 20;

/** @param {Account} account */
export const getProfileValues = ({role, displayName, baseLat, baseLng, pro, shop}) => ({
  role,
  displayName: displayName ?? '',
  location: baseLat === null ? null : {lat: baseLat, lng: baseLng},
  radiusKm: formatFieldNumber((pro ?? shop)?.radiusKm ?? DEFAULT_RADIUS_KM),
  kind: pro?.kind ?? 'technician',
  trades: pro?.trades ?? [],
  licenceNo: pro?.licenceNo ?? '',
  photos: pro ? [{mediaKey: pro.licencePhotoKey}] : [],
  shopName: shop?.shopName ?? '',
  categories: shop?.categories ?? [],
});

/** @returns {ProfileInput} */
export const buildProfileBody = (values, {photoKeys}) => {
  const {role, location, kind, trades, categories} = values;
  const radiusKm = readNumber(values.radiusKm);
  const body = {
    role,
    displayName: values.displayName.trim(),
    baseLat: location.lat,
    baseLng: location.lng,
  };
  if (role === 'pro') {
    const licenceNo = values.licenceNo.trim();
    body.pro = {kind, trades, radiusKm, licenceNo, licencePhotoKey: photoKeys[0]};
  }
  if (role === 'shop') {
    body.shop = {shopName: values.shopName.trim(), categories, radiusKm};
  }
  return body;
};
