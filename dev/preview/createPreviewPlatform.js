import {FakePushService} from '../fakes/FakePushService';
import {AudioPlayer} from './adapters/AudioPlayer';
import {AuthenticatedImage} from './adapters/AuthenticatedImage';
import {Calendar} from './adapters/Calendar';
import {CameraView} from './adapters/CameraView';
import {connectivity} from './adapters/connectivity';
import {loadDraftFiles} from './adapters/draftFiles';
import {httpAdapter} from './adapters/httpAdapter';
import {layoutDirection} from './adapters/layoutDirection';
import {links} from './adapters/links';
import {locale} from './adapters/locale';
import {location} from './adapters/location';
import {MapView} from './adapters/MapView';
import {permissions} from './adapters/permissions';
import {photoPicker} from './adapters/photoPicker';
import {createPreviewSocketClient} from './adapters/socketClient';
import {storage} from './adapters/storage';
import {clearImageCache} from './adapters/useLocalMediaUri';
import {createVoiceRecorder} from './adapters/voiceRecorder';
import {API_URL} from './apiUrl';
import {getDeviceState} from './deviceState';

/** @returns {Promise<import('~context/platformTypes').Platform>} */
export const createPreviewPlatform = async () => {
  const socketClient = createPreviewSocketClient(API_URL);

  return {
    apiUrl: API_URL,
    httpAdapter,
    socketClient,
    pushService: new FakePushService({token: crypto.randomUUID(), socketClient}),
    storage,
    connectivity,
    permissions,
    CameraView,
    photoPicker,
    draftFiles: await loadDraftFiles(),
    voiceRecorder: createVoiceRecorder(),
    AudioPlayer,
    AuthenticatedImage,
    clearImageCache,
    MapView: getDeviceState('hasMapsKey') ? MapView : null,
    location,
    datePicker: {presentation: 'inline', Calendar},
    links,
    locale,
    layoutDirection,
    restartApp: () => window.location.reload(),
    // A browser has no launch screen.
    splash: {hide: async () => {}},
  };
};
