/** Writes each platform's release bundle, source map and Hermes bytecode to dist/<platform>/. */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {verifyBundleSources} = require('./bundleSources');
const {OUTPUT_DIRECTORY, PLATFORMS, runReactNativeCli} = require('./reactNativeCli');

// React Native installs hermes-compiler at the version of its engine. It has no `bin` entry.
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  process.platform === 'darwin' ? 'hermesc/osx-bin/hermesc' : 'hermesc/linux64-bin/hermesc',
);

const buildBundle = platform => {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  fs.rmSync(platformDirectory, {recursive: true, force: true});
  fs.mkdirSync(platformDirectory, {recursive: true});

  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    // Gradle and Xcode also pass unminified source to Hermes.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': platformDirectory,
  });

  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  verifyBundleSources(sources);

  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const sizeMegabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${sizeMegabytes} MB of Hermes bytecode`);
};

PLATFORMS.forEach(buildBundle);
