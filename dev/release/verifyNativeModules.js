/** Runs autolinking and codegen, the steps of a native build that need no platform SDK. */
const fs = require('node:fs');
const path = require('node:path');

const {dependencies} = require('../../package.json');
const {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
  runReactNativeCli,
} = require('./reactNativeCli');

const hasNativeCode = packageName => {
  const fileNames = fs.readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName));
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
};

const verifyAutolinking = platform => {
  const linkedPackages = JSON.parse(runReactNativeCli('config', {platform})).dependencies;
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const unlinkedNames = libraryNames.filter(name => !linkedPackages[name]?.platforms[platform]);
  if (unlinkedNames.length > 0) {
    throw new Error(`Autolinking for ${platform} omits ${unlinkedNames.join(', ')}`);
  }
  console.log(`${platform}: ${libraryNames.length} libraries autolinked`);
};

const runCodegen = platform => {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen', platform);
  fs.rmSync(outputPath, {recursive: true, force: true});
  runReactNativeCli('codegen', {platform, outputPath});
  console.log(`${platform}: codegen written to ${path.relative(PROJECT_DIRECTORY, outputPath)}`);
};

for (const platform of PLATFORMS) {
  verifyAutolinking(platform);
  runCodegen(platform);
}
