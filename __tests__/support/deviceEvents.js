import {AppState, BackHandler} from 'react-native';

import {createEmitter} from '../../dev/fakes/createEmitter';
import {platform} from './app';
import {runAndFlush} from './clock';
import {emitEvent, queryTopModal} from './interactions';

const appStateEmitter = createEmitter();
const backListeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => ({
    remove: appStateEmitter.subscribe(listener),
  }));
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return {remove: () => backListeners.delete(listener)};
  });
});

export const setAppState = appState => {
  AppState.currentState = appState;
  return runAndFlush(() => appStateEmitter.emit(appState));
};

/** Android gives the press to an open modal; without one, to the newest listener that accepts it. */
export const pressAndroidBack = () => {
  const modal = queryTopModal();
  if (modal) {
    return emitEvent(modal, 'requestClose');
  }
  return runAndFlush(() => [...backListeners].reverse().some(listener => listener()));
};

export const setNetworkConnected = isConnected =>
  runAndFlush(() => platform.connectivity.setConnected(isConnected));

export const emitSocketMessage = message =>
  runAndFlush(() => platform.socketClient.emitMessage(message));

export const emitRecordingProgress = elapsedSeconds =>
  runAndFlush(() => platform.voiceRecorder.emitProgress({elapsedMs: elapsedSeconds * 1000}));
