import './mockDeviceLibraries';

import {draftFiles} from '~native/draftFiles';

import {existingPaths, FileSystem} from './fakeFileAccess';

const saveDraftFile = fileName => {
  existingPaths.add(`/app/cache/${fileName}`);
  return draftFiles.saveFile(`file:///app/cache/${fileName}`, fileName);
};

beforeEach(() => {
  existingPaths.clear();
});

test('saveFile moves the file out of the cache directory', async () => {
  await saveDraftFile('photo.jpg');

  expect([...existingPaths]).toEqual(['/app/documents/drafts', '/app/documents/drafts/photo.jpg']);
});

test('concurrent saveFile calls both succeed', async () => {
  await Promise.all([saveDraftFile('first.jpg'), saveDraftFile('second.jpg')]);

  expect(await draftFiles.listFileNames()).toEqual(['first.jpg', 'second.jpg']);
});

test('saveFile rejects when the directory cannot be created', async () => {
  FileSystem.mkdir.mockRejectedValueOnce(new Error('Failed to create directory'));

  await expect(saveDraftFile('photo.jpg')).rejects.toThrow('Failed to create directory');
});

test('listFileNames is empty before the first save', async () => {
  expect(await draftFiles.listFileNames()).toEqual([]);
});

test('getUploadPart has the three fields that FormData needs', () => {
  expect(draftFiles.getUploadPart('voice.m4a', 'audio/mp4')).toEqual({
    uri: 'file:///app/documents/drafts/voice.m4a',
    name: 'voice.m4a',
    type: 'audio/mp4',
  });
});

test('deleteFile removes the file', async () => {
  await saveDraftFile('photo.jpg');

  await draftFiles.deleteFile('photo.jpg');

  expect(await draftFiles.listFileNames()).toEqual([]);
});

test('deleteFile resolves for a missing file', async () => {
  await expect(draftFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('deleteFile rejects when the file remains', async () => {
  await saveDraftFile('photo.jpg');
  FileSystem.unlink.mockRejectedValueOnce(new Error('Failed to unlink'));

  await expect(draftFiles.deleteFile('photo.jpg')).rejects.toThrow('Failed to unlink');
});
