const path = require('node:path');

const {PROJECT_DIRECTORY} = require('./reactNativeCli');

const isDevelopmentSource = relativePath =>
  relativePath.startsWith('dev/') || relativePath.includes('node_modules/react-native-web/');

/** Throws when `sources`, the module paths of a source map, include development-only code. */
const verifyBundleSources = sources => {
  const relativePaths = sources.map(source => path.relative(PROJECT_DIRECTORY, source));
  // With another path format, the check below would match nothing and always pass.
  if (!relativePaths.includes('index.js')) {
    throw new Error(`The source map does not list ${PROJECT_DIRECTORY}/index.js`);
  }
  const developmentPaths = relativePaths.filter(isDevelopmentSource);
  if (developmentPaths.length > 0) {
    throw new Error(`The bundle contains development modules:\n${developmentPaths.join('\n')}`);
  }
};

module.exports = {verifyBundleSources};
