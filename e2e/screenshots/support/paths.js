import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

/** Returns `screenshots/<variant>/<feature>`, where the feature is the name of the scene file. */
export const getFeatureDirectory = (variantName, sceneFilePath) =>
  path.join(OUTPUT_DIRECTORY, variantName, path.basename(sceneFilePath, '.js'));
