import {createFakeDraftFiles} from '../../dev/fakes/mediaFakes';
import {createFakeConnectivity, createFakeStorage} from '../../dev/fakes/systemFakes';
import {
  createUser,
  getButton,
  pressButton,
  renderApp,
  server,
  setNetworkConnected,
  startJobPost,
} from '../support';
// Installed apps store this data. When a stored shape changes, add a migration and keep this file.
import storedSlices from '../support/storageVersion1.json';

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

// redux-persist encodes each field of a slice, and then the slice.
const encodeSlice = slice => JSON.stringify(mapValues(slice, JSON.stringify));

beforeEach(async () => {
  const {token, account} = storedSlices['persist:session'];
  server.database.usersByToken.set(token, createUser(account));
  const draftFiles = createFakeDraftFiles();
  await draftFiles.saveFile('file:///cache/wall.jpg', 'wall.jpg');
  await draftFiles.saveFile('file:///cache/note.m4a', 'note.m4a');
  await renderApp({
    draftFiles,
    storage: createFakeStorage(mapValues(storedSlices, encodeSlice)),
    connectivity: createFakeConnectivity({isConnected: false}),
    locale: {getLanguageCodes: () => ['ur']},
  });
});

test('a version 1 session, language and cache open offline', async () => {
  await pressButton('Cached job');

  expect(getButton('Hire Imran Khan')).toBeOnTheScreen();
});

test('a version 1 draft is published with every field', async () => {
  await setNetworkConnected(true);
  await startJobPost();

  await pressButton('Publish');

  const [photoKey, voiceKey] = server.database.mediaKeys;
  expect(server.database.jobs).toMatchObject([
    {
      trade: 'painting',
      title: 'Paint the hall',
      description: 'Two coats',
      photoKeys: [photoKey],
      voiceKey,
      budgetMin: 200,
      budgetMax: 400,
      urgency: 'urgent',
      exactLat: 25.2,
      exactLng: 55.3,
      addressText: 'Flat 7',
      district: 'Karama',
      idempotencyKey: 'stored-idempotency-key',
    },
  ]);
});
