import './mockDeviceLibraries';

import Sound from 'react-native-nitro-sound';

import {createVoiceRecorder} from '~native/voiceRecorder';

const RECORDING_URI = 'file:///app/cache/voice-1.m4a';
const onProgress = jest.fn();

const startRecorder = async () => {
  const recorder = createVoiceRecorder();
  await recorder.startRecording(onProgress);
  return recorder;
};

const emitProgress = event => {
  const [listener] = Sound.addRecordBackListener.mock.lastCall;
  listener({isRecording: true, ...event});
};

test('the recording is an .m4a file in the cache directory, with metering', async () => {
  await startRecorder();

  expect(Sound.startRecorder).toHaveBeenCalledWith(
    expect.stringMatching(/^\/app\/cache\/.+\.m4a$/),
    {AudioQuality: 'low'},
    true,
  );
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [2, 1],
  [undefined, 0],
])('metering of %p dB is reported as level %p', async (currentMetering, expectedLevel) => {
  await startRecorder();

  emitProgress({currentPosition: 500, currentMetering});

  expect(onProgress).toHaveBeenCalledWith({elapsedMs: 500, level: expectedLevel});
});

test('stopRecording resolves with the URI and the duration', async () => {
  const recorder = await startRecorder();
  emitProgress({currentPosition: 20_000, currentMetering: -20});
  Sound.stopRecorder.mockResolvedValueOnce(RECORDING_URI);

  expect(await recorder.stopRecording()).toEqual({uri: RECORDING_URI, durationSeconds: 20});
});

test('a second stopRecording rejects', async () => {
  const recorder = await startRecorder();
  await recorder.stopRecording();

  await expect(recorder.stopRecording()).rejects.toThrow('without an active recording');
});

test('a failed start adds no progress listener', async () => {
  Sound.startRecorder.mockRejectedValueOnce(new Error('Recording permission denied.'));

  await expect(startRecorder()).rejects.toThrow('Recording permission denied.');

  expect(Sound.addRecordBackListener).not.toHaveBeenCalled();
});

test('a failed stop removes the progress listener', async () => {
  const recorder = await startRecorder();
  Sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));

  await expect(recorder.stopRecording()).rejects.toThrow('stop failed.');

  expect(Sound.removeRecordBackListener).toHaveBeenCalled();
});
