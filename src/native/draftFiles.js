import {Dirs, FileSystem} from 'react-native-file-access';

// AppDelegate.swift excludes this directory from iOS backups.
const DRAFT_DIRECTORY = `${Dirs.DocumentDir}/drafts`;

const getFilePath = fileName => `${DRAFT_DIRECTORY}/${fileName}`;

const getFileUri = fileName => `file://${getFilePath(fileName)}`;

const ensureDraftDirectory = async () => {
  try {
    await FileSystem.mkdir(DRAFT_DIRECTORY);
  } catch (error) {
    // Android rejects `mkdir` for an existing directory. A check beforehand would race with
    // concurrent `saveFile` calls.
    if (!(await FileSystem.exists(DRAFT_DIRECTORY))) {
      throw error;
    }
  }
};

/** @type {import('~context/platformTypes').DraftFiles} */
export const draftFiles = {
  saveFile: async (temporaryUri, fileName) => {
    await ensureDraftDirectory();
    await FileSystem.mv(temporaryUri, getFilePath(fileName));
  },
  getFileUri,
  getUploadPart: (fileName, mimeType) => ({
    uri: getFileUri(fileName),
    name: fileName,
    type: mimeType,
  }),
  listFileNames: async () => {
    const hasDirectory = await FileSystem.exists(DRAFT_DIRECTORY);
    return hasDirectory ? FileSystem.ls(DRAFT_DIRECTORY) : [];
  },
  deleteFile: async fileName => {
    const filePath = getFilePath(fileName);
    try {
      await FileSystem.unlink(filePath);
    } catch (error) {
      // `unlink` rejects with the same error code for a missing file and for an I/O failure.
      if (await FileSystem.exists(filePath)) {
        throw error;
      }
    }
  },
};
