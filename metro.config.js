const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['server', 'dist', '__tests__'];

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

// The pattern is absolute because packages in node_modules have directories of the same names.
const createDirectoryPattern = directory =>
  new RegExp(`^${escapeRegExp(path.join(__dirname, directory))}($|[/\\\\])`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern)},
});
