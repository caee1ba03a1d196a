import './mockDeviceLibraries';

import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import Video from 'react-native-video';

import {AudioPlayer} from '~native/AudioPlayer';

jest.useFakeTimers();

const source = {
  uri: 'https://api.example.test/media/voice.m4a',
  headers: {Authorization: 'Bearer token'},
};
const props = {
  ...source,
  isPaused: false,
  onProgress: jest.fn(),
  onEnd: jest.fn(),
  onError: jest.fn(),
};

const getVideo = () => screen.UNSAFE_getByType(Video);

const emitNativePause = () =>
  fireEvent(getVideo(), 'playbackStateChanged', {isPlaying: false, isSeeking: false});

test('playback starts on mount, with the request headers', () => {
  render(<AudioPlayer {...props} />);

  expect(getVideo().props).toMatchObject({source, paused: false});
});

test('playback does not start on mount when isPaused is set', () => {
  render(<AudioPlayer {...props} isPaused />);

  expect(getVideo().props.paused).toBe(true);
});

test('playback resumes when isPaused is cleared', () => {
  render(<AudioPlayer {...props} isPaused />);
  emitNativePause();

  screen.rerender(<AudioPlayer {...props} />);

  expect(getVideo().props.paused).toBe(false);
});

test('playback resumes after buffering', () => {
  render(<AudioPlayer {...props} />);
  emitNativePause();

  fireEvent(getVideo(), 'buffer', {isBuffering: false});

  expect(getVideo().props.paused).toBe(false);
});

test('the end of buffering does not resume a paused player', () => {
  render(<AudioPlayer {...props} isPaused />);

  fireEvent(getVideo(), 'buffer', {isBuffering: false});

  expect(getVideo().instance.resume).not.toHaveBeenCalled();
});

test('seekTo reaches the native player', () => {
  const playerRef = createRef();
  render(<AudioPlayer {...props} ref={playerRef} />);

  playerRef.current.seekTo(12);

  expect(getVideo().instance.seek).toHaveBeenCalledWith(12);
});

test('progress is reported in seconds', () => {
  render(<AudioPlayer {...props} />);

  fireEvent(getVideo(), 'progress', {currentTime: 3.5, playableDuration: 20, seekableDuration: 20});

  expect(props.onProgress).toHaveBeenCalledWith(3.5);
});

test('the end of playback is reported', () => {
  render(<AudioPlayer {...props} />);

  fireEvent(getVideo(), 'end');

  expect(props.onEnd).toHaveBeenCalledTimes(1);
});

test.each([
  ['Android', {errorString: 'bad status', errorCode: '22004'}],
  ['iOS', {localizedDescription: 'bad status', code: -1100}],
])('an %s error payload is reported as an Error', (platformName, error) => {
  render(<AudioPlayer {...props} />);

  fireEvent(getVideo(), 'error', {error});

  expect(props.onError).toHaveBeenCalledWith(new Error('Audio playback failed: bad status'));
});
