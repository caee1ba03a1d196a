import path from 'node:path';

import {verifyBundleSources} from '../../dev/release/bundleSources';
import {PROJECT_DIRECTORY} from '../../dev/release/reactNativeCli';

const resolveSources = relativePaths =>
  relativePaths.map(relativePath => path.join(PROJECT_DIRECTORY, relativePath));

test.each(['dev/accounts.json', 'node_modules/react-native-web/dist/index.js'])(
  'a bundle that contains %s is rejected',
  relativePath => {
    const sources = resolveSources(['index.js', relativePath]);

    expect(() => verifyBundleSources(sources)).toThrow(relativePath);
  },
);

test("a library's own dev directory is accepted", () => {
  const sources = resolveSources(['index.js', 'node_modules/library/dev/index.js']);

  expect(() => verifyBundleSources(sources)).not.toThrow();
});

test('a source map without the entry file is rejected', () => {
  expect(() => verifyBundleSources([])).toThrow('does not list');
});
