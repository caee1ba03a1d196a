import {AxiosError} from 'axios';
import {
  FakeAudioPlayer,
  FakeAuthenticatedImage,
  FakeCalendar,
  FakeCameraView,
  FakeMapView,
} from './componentFakes';
import {createFakeSocketClient} from './createFakeSocketClient';
import {FakePushService} from './FakePushService';
import {createFakeDraftFiles, createFakePhotoPicker, createFakeVoiceRecorder} from './mediaFakes';
import {
  createFakeConnectivity,
  createFakeLayoutDirection,
  createFakeLinks,
  createFakeLocation,
  createFakePermissions,
  createFakeSplash,
  createFakeStorage,
} from './systemFakes';

const rejectRequest = async config => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

/**
 * Creates a platform that touches no device and no network. `overrides` replaces whole members.
 * Requests reach `overrides.httpAdapter` while `connectivity.isConnected` is true; otherwise, and
 * without an adapter, they fail with a network error.
 *
 * @returns {import('~context/platformTypes').Platform & {restartCount: number}}
 */
export const createFakePlatform = (overrides = {}) => {
  const {
    httpAdapter = rejectRequest,
    socketClient = createFakeSocketClient(),
    connectivity = createFakeConnectivity(),
    ...otherOverrides
  } = overrides;

  const platform = {
    apiUrl: 'https://api.hirfa.test',
    httpAdapter: config => (connectivity.isConnected ? httpAdapter(config) : rejectRequest(config)),
    socketClient,
    pushService: new FakePushService({socketClient}),
    storage: createFakeStorage(),
    connectivity,
    permissions: createFakePermissions(),
    CameraView: FakeCameraView,
    photoPicker: createFakePhotoPicker(),
    draftFiles: createFakeDraftFiles(),
    voiceRecorder: createFakeVoiceRecorder(),
    AudioPlayer: FakeAudioPlayer,
    AuthenticatedImage: FakeAuthenticatedImage,
    clearImageCache: async () => {},
    MapView: FakeMapView,
    location: createFakeLocation(),
    datePicker: {presentation: 'inline', Calendar: FakeCalendar},
    links: createFakeLinks(),
    locale: {getLanguageCodes: () => ['en']},
    layoutDirection: createFakeLayoutDirection(),
    restartCount: 0,
    restartApp: () => {
      platform.restartCount += 1;
    },
    splash: createFakeSplash(),
    ...otherOverrides,
  };
  return platform;
};
