import {createStore, del, entries, set} from 'idb-keyval';

const createEntry = blob => ({blob, uri: URL.createObjectURL(blob)});

/**
 * Stores draft files in IndexedDB. They are all read up front, since `getFileUri` and
 * `getUploadPart` are synchronous.
 *
 * @returns {Promise<import('~context/platformTypes').DraftFiles>}
 */
export const loadDraftFiles = async () => {
  const store = createStore('hirfa-preview', 'draft-files');
  const storedFiles = await entries(store);
  const files = new Map(storedFiles.map(([fileName, blob]) => [fileName, createEntry(blob)]));
  // As on a phone, a missing file has a URI and fails only when it is displayed or uploaded.
  const missingEntry = createEntry(new Blob());
  const getEntry = fileName => files.get(fileName) ?? missingEntry;

  return {
    saveFile: async (temporaryUri, fileName) => {
      const response = await fetch(temporaryUri);
      const blob = await response.blob();
      await set(fileName, blob, store);
      files.set(fileName, createEntry(blob));
    },
    getFileUri: fileName => getEntry(fileName).uri,
    getUploadPart: (fileName, mimeType) =>
      new File([getEntry(fileName).blob], fileName, {type: mimeType}),
    listFileNames: async () => [...files.keys()],
    deleteFile: async fileName => {
      files.delete(fileName);
      await del(fileName, store);
    },
  };
};
