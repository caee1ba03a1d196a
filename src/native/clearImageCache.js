import {Dirs, FileSystem} from 'react-native-file-access';

// The disk cache of Fresco, Android's image loader. On iOS, AppDelegate.swift disables disk caching.
const IMAGE_CACHE_DIRECTORY = `${Dirs.CacheDir}/image_cache`;

export const clearImageCache = async () => {
  if (await FileSystem.exists(IMAGE_CACHE_DIRECTORY)) {
    await FileSystem.unlink(IMAGE_CACHE_DIRECTORY);
  }
};
