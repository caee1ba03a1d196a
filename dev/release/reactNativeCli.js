const {execFileSync} = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PLATFORMS = ['android', 'ios'];

/** Runs `react-native <command> --<name> <value>…` and returns its standard output. */
const runReactNativeCli = (command, options = {}) => {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync('npx', ['react-native', command, ...optionArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
};

module.exports = {OUTPUT_DIRECTORY, PLATFORMS, PROJECT_DIRECTORY, runReactNativeCli};
