/** Converts the address of a job or material request to the values of `AddressFields`. */
export const getAddressValues = ({exactLat, exactLng, addressText, district}) => ({
  location: {lat: exactLat, lng: exactLng},
  addressText,
  district,
});

export const buildAddressBody = ({location, addressText, district}) => ({
  exactLat: location.lat,
  exactLng: location.lng,
  addressText: addressText.trim(),
  district: district.trim(),
});
