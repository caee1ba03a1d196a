// Equal to STORAGE_VERSION in src/redux/store.js.
const STORAGE_VERSION = 1;

/** redux-persist stores a slice as a JSON object whose values are JSON strings. */
const createSliceEntry = (sliceName, state) => {
  const fields = Object.entries({...state, _persist: {version: STORAGE_VERSION, rehydrated: true}});
  const serializedFields = fields.map(([key, value]) => [key, JSON.stringify(value)]);
  return {
    name: `persist:${sliceName}`,
    value: JSON.stringify(Object.fromEntries(serializedFields)),
  };
};

/** Starts a session for `phone` and resolves with the `localStorage` entries of a signed-in app. */
export const createSessionEntries = async (api, phone) => {
  const {token, user} = await api.signIn(phone);
  const config = await api.fetchJson('GET', '/config');
  return [
    createSliceEntry('session', {token, account: user}),
    createSliceEntry('market', {config}),
  ];
};
