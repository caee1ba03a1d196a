import {Dirs} from 'react-native-file-access';
import Sound from 'react-native-nitro-sound';
import {clampNumber} from '~utils/numbers';

// AAC in an MPEG-4 container: mono, 22,050 Hz, 64 kbit/s.
const AUDIO_SETTINGS = {AudioQuality: 'low'};
const IS_METERING_ENABLED = true;
const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -60;

/** Maps the range from `SILENCE_DECIBELS` to 0 dB onto the range from 0 to 1. */
const convertToLevel = (decibels = SILENCE_DECIBELS) =>
  clampNumber(1 - decibels / SILENCE_DECIBELS, 0, 1);

/** @returns {import('~context/platformTypes').VoiceRecorder} */
export const createVoiceRecorder = () => {
  let isRecording = false;
  let elapsedMs = 0;

  return {
    startRecording: async onProgress => {
      // The library's default directory is never purged, and iOS includes it in backups.
      const filePath = `${Dirs.CacheDir}/voice-${Date.now()}.m4a`;
      Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      await Sound.startRecorder(filePath, AUDIO_SETTINGS, IS_METERING_ENABLED);
      isRecording = true;
      elapsedMs = 0;
      Sound.addRecordBackListener(({currentPosition, currentMetering}) => {
        elapsedMs = currentPosition;
        onProgress({elapsedMs, level: convertToLevel(currentMetering)});
      });
    },
    stopRecording: async () => {
      // An idle recorder resolves `stopRecorder` with the previous URI or with a status string.
      if (!isRecording) {
        throw new Error('stopRecording was called without an active recording');
      }
      isRecording = false;
      Sound.removeRecordBackListener();
      const durationSeconds = elapsedMs / 1000;
      return {uri: await Sound.stopRecorder(), durationSeconds};
    },
  };
};
