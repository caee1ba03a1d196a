// Inlined, so that the recorder also works while the browser is offline.
import sampleRecordingUri from '../../media/voice-quote.m4a?inline';

const SAMPLE_DURATION_SECONDS = 20;
const PROGRESS_INTERVAL_MS = 100;

/** Approximates speech with a syllable-rate wave inside a slower phrase-rate wave. */
const getLevel = elapsedMs => {
  const syllableLevel = Math.abs(Math.sin(elapsedMs / 130));
  const phraseLevel = 0.6 + 0.3 * Math.sin(elapsedMs / 700);
  return 0.1 + syllableLevel * phraseLevel;
};

/**
 * Chromium cannot encode AAC, so each recording resolves with the sample voice note.
 *
 * @returns {import('~context/platformTypes').VoiceRecorder}
 */
export const createVoiceRecorder = () => {
  let progressTimer = null;

  return {
    startRecording: async onProgress => {
      const startTimeMs = Date.now();
      clearInterval(progressTimer);
      progressTimer = setInterval(() => {
        const elapsedMs = Date.now() - startTimeMs;
        onProgress({elapsedMs, level: getLevel(elapsedMs)});
      }, PROGRESS_INTERVAL_MS);
    },
    stopRecording: async () => {
      clearInterval(progressTimer);
      return {uri: sampleRecordingUri, durationSeconds: SAMPLE_DURATION_SECONDS};
    },
  };
};
