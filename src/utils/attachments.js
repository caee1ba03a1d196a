/**
 * A photo or voice note. It has `fileName` while a draft file exists, and `mediaKey` once it is
 * uploaded. A form holds its attachments in the fields `photos` and `voice`.
 *
 * @typedef {{fileName?: string, mediaKey?: string, durationSeconds?: number, caption?: string}} Attachment
 */

/** @returns {Attachment[]} */
export const listAttachments = ({photos = [], voice}) => (voice ? [...photos, voice] : photos);

/** @returns {Attachment[]} */
export const getPhotoAttachments = ({photoKeys}) => photoKeys.map(mediaKey => ({mediaKey}));

/** @returns {Attachment | null} */
export const getVoiceAttachment = ({voiceKey, voiceDurationSeconds}) =>
  voiceKey ? {mediaKey: voiceKey, durationSeconds: voiceDurationSeconds} : null;

export const getMediaKeys = ({photos = [], voice}) => ({
  photoKeys: photos.map(photo => photo.mediaKey),
  voiceKey: voice?.mediaKey ?? null,
});
