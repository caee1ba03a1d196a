import {createSocketClient} from '~services/socketClient';

import {AudioPlayer} from './AudioPlayer';
import {AuthenticatedImage} from './AuthenticatedImage';
import {getApiUrl, hasMapsKey} from './buildConfig';
import {CameraView} from './CameraView';
import {clearImageCache} from './clearImageCache';
import {createConnectivity} from './connectivity';
import {createDatePicker} from './datePicker';
import {draftFiles} from './draftFiles';
import {layoutDirection} from './layoutDirection';
import {links} from './links';
import {locale} from './locale';
import {location} from './location';
import {MapView} from './MapView';
import {createPermissions} from './permissions';
import {photoPicker} from './photoPicker';
import {createPushService} from './pushService';
import {restartApp} from './restartApp';
import {splash} from './splash';
import {storage} from './storage';
import {createVoiceRecorder} from './voiceRecorder';

/** @returns {import('~context/platformTypes').Platform} */
export const createNativePlatform = () => {
  const apiUrl = getApiUrl();
  const socketClient = createSocketClient(apiUrl);

  return {
    apiUrl,
    socketClient,
    pushService: createPushService({socketClient, storage}),
    storage,
    connectivity: createConnectivity(),
    permissions: createPermissions(),
    CameraView,
    photoPicker,
    draftFiles,
    voiceRecorder: createVoiceRecorder(),
    AudioPlayer,
    AuthenticatedImage,
    clearImageCache,
    // The Google Maps SDK crashes the process when a map mounts without a key.
    MapView: hasMapsKey() ? MapView : null,
    location,
    datePicker: createDatePicker(),
    links,
    locale,
    layoutDirection,
    restartApp,
    splash,
  };
};
