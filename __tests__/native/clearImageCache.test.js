import './mockDeviceLibraries';

import {clearImageCache} from '~native/clearImageCache';

import {existingPaths} from './fakeFileAccess';

beforeEach(() => existingPaths.clear());

test('deletes the image cache and no other cache file', async () => {
  existingPaths.add('/app/cache/image_cache').add('/app/cache/voice-1.m4a');

  await clearImageCache();

  expect([...existingPaths]).toEqual(['/app/cache/voice-1.m4a']);
});

test('resolves when no image cache exists', async () => {
  await expect(clearImageCache()).resolves.toBeUndefined();
});
