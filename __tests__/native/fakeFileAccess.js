/** An in-memory react-native-file-access that rejects wherever Android or iOS rejects. */
import path from 'node:path';

export const existingPaths = new Set();

const requirePath = requiredPath => {
  if (!existingPaths.has(requiredPath)) {
    throw new Error(`'${requiredPath}' does not exist.`);
  }
};

export const Dirs = {CacheDir: '/app/cache', DocumentDir: '/app/documents'};

export const FileSystem = {
  exists: async filePath => existingPaths.has(filePath),
  ls: async directory => {
    requirePath(directory);
    return [...existingPaths]
      .filter(filePath => path.dirname(filePath) === directory)
      .map(filePath => path.basename(filePath));
  },
  mkdir: jest.fn(async directory => {
    if (existingPaths.has(directory)) {
      throw new Error(`'${directory}' already exists.`);
    }
    existingPaths.add(directory);
  }),
  mv: async (source, targetPath) => {
    const sourcePath = source.replace('file://', '');
    requirePath(sourcePath);
    requirePath(path.dirname(targetPath));
    existingPaths.delete(sourcePath);
    existingPaths.add(targetPath);
  },
  unlink: jest.fn(async filePath => {
    requirePath(filePath);
    existingPaths.delete(filePath);
  }),
};
