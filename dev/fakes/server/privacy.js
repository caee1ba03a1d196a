import {assertCondition} from './responses';

const EARTH_RADIUS_KM = 6371;

const convertToRadians = degrees => (degrees * Math.PI) / 180;

const getApproximateLocation = post => ({
  approxLat: Number(post.exactLat.toFixed(2)),
  approxLng: Number(post.exactLng.toFixed(2)),
});

/** The haversine distance from the base of `user` to the approximate location of `post`. */
export const getDistanceKm = (post, {baseLat, baseLng}) => {
  const {approxLat, approxLng} = getApproximateLocation(post);
  const latitudeTerm = Math.sin(convertToRadians(approxLat - baseLat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(approxLng - baseLng) / 2) ** 2;
  const scale = Math.cos(convertToRadians(baseLat)) * Math.cos(convertToRadians(approxLat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latitudeTerm + scale * longitudeTerm));
};

/** The fields of a job or material request that its owner receives. */
export const getOwnerFields = post => ({
  ...post,
  ...getApproximateLocation(post),
});

/** The fields that jobs and material requests have in common and that any pro or shop receives. */
export const getPublicFields = (post, user) => ({
  id: post.id,
  status: post.status,
  district: post.district,
  currency: post.currency,
  photoKeys: post.photoKeys,
  photoCount: post.photoKeys.length,
  createdAt: post.createdAt,
  expiresAt: post.expiresAt,
  distanceKm: getDistanceKm(post, user),
  ...getApproximateLocation(post),
});

/** Returns the other party's contact. `provider` is the hired pro or accepted shop. */
export const revealContact = ({post, owner, provider, user}) => {
  assertCondition([owner, provider].includes(user), 404, 'not_found');
  if (user === owner) {
    const name = provider.shop?.shopName ?? provider.displayName;
    return {name, phone: provider.phone, addressText: null, exactLat: null, exactLng: null};
  }
  const {addressText, exactLat, exactLng} = post;
  return {name: owner.displayName, phone: owner.phone, addressText, exactLat, exactLng};
};
