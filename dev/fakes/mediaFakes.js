/** `photoUris` is the user's next selection; an empty array simulates cancelling. */
export const createFakePhotoPicker = ({photoUris = ['file:///cache/photo-1.jpg']} = {}) => {
  const photoPicker = {
    photoUris,
    pickPhotos: async limit => photoPicker.photoUris.slice(0, limit),
  };
  return photoPicker;
};

/** `files` maps each saved file name to the temporary URI that it was moved from. */
export const createFakeDraftFiles = () => {
  const files = new Map();
  return {
    files,
    saveFile: async (temporaryUri, fileName) => {
      files.set(fileName, temporaryUri);
    },
    getFileUri: fileName => `file:///drafts/${fileName}`,
    getUploadPart: (fileName, mimeType) => new File([], fileName, {type: mimeType}),
    listFileNames: async () => [...files.keys()],
    deleteFile: async fileName => {
      files.delete(fileName);
    },
  };
};

/** `emitProgress` advances the recording; its last `elapsedMs` is the recording's duration. */
export const createFakeVoiceRecorder = () => {
  let progressListener = null;
  let durationMs = 0;

  const voiceRecorder = {
    isRecording: false,
    startRecording: async onProgress => {
      voiceRecorder.isRecording = true;
      progressListener = onProgress;
      durationMs = 0;
    },
    stopRecording: async () => {
      voiceRecorder.isRecording = false;
      return {uri: 'file:///cache/voice.m4a', durationSeconds: durationMs / 1000};
    },
    emitProgress: ({elapsedMs, level = 0.5}) => {
      if (!voiceRecorder.isRecording) {
        throw new Error('emitProgress was called while isRecording is false');
      }
      durationMs = elapsedMs;
      progressListener({elapsedMs, level});
    },
  };
  return voiceRecorder;
};
