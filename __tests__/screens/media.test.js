import {screen} from '@testing-library/react-native';

import {CAPTURED_PHOTO_URI} from '../../dev/fakes/componentFakes';
import {createFakePermissions} from '../../dev/fakes/systemFakes';
import {
  createClient,
  createJob,
  createMediaKey,
  createPro,
  emitEvent,
  emitRecordingProgress,
  getButton,
  openJobForm,
  openQuoteForm,
  platform,
  pressAndroidBack,
  pressButton,
  queryButton,
  renderApp,
  setAppState,
} from '../support';

describe('permissions', () => {
  const CONTROLS = [
    {permission: 'camera', buttonName: 'Camera', hint: /Allow camera access/},
    {permission: 'microphone', buttonName: 'Record a voice note', hint: /Allow microphone access/},
  ];

  const openFormWithoutCamera = () =>
    openJobForm({permissions: createFakePermissions({statuses: {camera: 'denied'}})});

  test('none is requested before its control is used', async () => {
    await openJobForm();

    expect(platform.permissions.requestedNames).toEqual([]);
  });

  test.each(CONTROLS)(
    'denying the $permission replaces its button with a hint',
    async ({permission, buttonName, hint}) => {
      await openJobForm({
        permissions: createFakePermissions({dialogResults: {[permission]: 'denied'}}),
      });

      await pressButton(buttonName);

      expect(queryButton(buttonName)).toBeNull();
      expect(screen.getByText(hint)).toBeOnTheScreen();
    },
  );

  test("the hint opens the phone's settings", async () => {
    await openFormWithoutCamera();

    await pressButton('Settings');

    expect(platform.links.openedLinks).toEqual(['app-settings:']);
  });

  test('the button returns after the user grants the permission in the settings', async () => {
    await openFormWithoutCamera();
    platform.permissions.statuses.camera = 'granted';

    await setAppState('active');

    expect(getButton('Camera')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  beforeEach(() => openJobForm());

  test('a captured photo is saved with the draft', async () => {
    await pressButton('Camera');
    await pressButton('Take photo');

    expect(getButton('Photo 1 of 1')).toBeOnTheScreen();
    expect([...platform.draftFiles.files.values()]).toEqual([CAPTURED_PHOTO_URI]);
  });

  test('a job takes at most six', async () => {
    platform.photoPicker.photoUris = Array(4).fill('file:///cache/photo.jpg');

    await pressButton('Gallery');
    await pressButton('Gallery');

    expect(getButton('Photo 6 of 6')).toBeOnTheScreen();
    expect(queryButton('Gallery')).toBeNull();
  });
});

describe('a recording', () => {
  const expectSavedRecording = durationText => {
    expect(platform.voiceRecorder.isRecording).toBe(false);
    expect(getButton('Play voice note')).toBeOnTheScreen();
    expect(screen.getByText(durationText)).toBeOnTheScreen();
  };

  beforeEach(async () => {
    await openQuoteForm();
    await pressButton('Record a voice note');
    await emitRecordingProgress(7);
  });

  test('shows its elapsed time', () => {
    expect(screen.getByRole('timer')).toHaveTextContent('0:07');
  });

  test('ends at 120 s and is kept', async () => {
    await emitRecordingProgress(120);

    expectSavedRecording('2:00');
  });

  test('ends when the app leaves the foreground and is kept', async () => {
    await setAppState('background');

    expectSavedRecording('0:07');
  });

  test('ends on Android back and is kept', async () => {
    await pressAndroidBack();

    expectSavedRecording('0:07');
  });

  test('can replace one that reached the limit', async () => {
    await emitRecordingProgress(120);

    await pressButton('Record again');
    await emitRecordingProgress(15);
    await pressButton('Stop and keep');

    expectSavedRecording('0:15');
  });
});

describe("a job's media", () => {
  let job;

  beforeEach(async () => {
    const photoKeys = [createMediaKey('jpg'), createMediaKey('jpg')];
    job = createJob(createClient(), {photoKeys, voiceKey: createMediaKey('m4a')});
    await renderApp({user: createPro()});
    await pressButton(job.title);
  });

  test('the photo grid loads thumbnails with the session token', () => {
    const headers = {Authorization: `Bearer ${platform.socketClient.token}`};

    const sources = screen.getAllByTestId('authenticated-image').map(image => image.props.source);

    expect(sources).toEqual(
      job.photoKeys.map(key => ({uri: `${platform.apiUrl}/media/${key}?size=thumbnail`, headers})),
    );
  });

  test('playback stops when another screen opens', async () => {
    await pressButton('Play voice note');

    await pressButton('Send quote');

    expect(screen.queryByTestId('audio-player', {includeHiddenElements: true})).toBeNull();
  });

  test('a playback error is reported', async () => {
    await pressButton('Play voice note');

    await emitEvent(screen.getByTestId('audio-player'), 'error', new Error('decoder failure'));

    expect(screen.getByText('The voice note could not be played')).toBeOnTheScreen();
  });
});

test("without a Maps key, a job's approximate coordinates show as text", async () => {
  const job = createJob();
  await renderApp({user: createPro(), MapView: null});

  await pressButton(job.title);

  expect(screen.getByText('Within about 1 km of 25.11, 55.20')).toBeOnTheScreen();
});
