const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-file-access',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-restart',
  'react-native-video*',
  'react-native-vision-camera',
];

// A directory of `src/` may import from its own layer and from the layers below it.
const LAYERS = [
  ['native'],
  ['routes'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services', 'redux'],
  ['translations'],
  ['theme', 'utils', 'config', 'assets'],
];

const createLayerConfig = (directories, layerIndex) => {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = [
    {regex: '(^|/)dev/', message: 'src/ must not import dev/.'},
    {
      regex: '^\\.\\./\\.\\./(?!package\\.json)',
      message: 'Use a ~ alias outside the current feature.',
    },
  ];
  if (layerIndex > 0) {
    patterns.push(
      {group: DEVICE_LIBRARIES, message: 'Only src/native/ imports device libraries.'},
      {
        regex: `^(~|\\.\\./)(${higherDirectories.join('|')})(/|$)`,
        message: 'Imports run from a higher layer to a lower one; see docs/architecture.md.',
      },
    );
  }
  return {
    files: directories.map(directory => `src/${directory}/**`),
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
};

module.exports = [
  {ignores: ['android/', 'ios/', 'server/', 'dist/', 'coverage/', 'playwright-report/']},
  ...reactNativeConfig,
  {
    rules: {
      // The project does not use Flow.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(title|subtitle|label|message|hint|placeholder|aria-label)$/] > Literal',
          message: 'Text that users see comes from src/translations/.',
        },
      ],
      'react/jsx-no-literals': ['error', {noStrings: true, ignoreProps: true}],
      'react-native/no-color-literals': 'error',
    },
  },
  ...LAYERS.map(createLayerConfig),
  {files: ['__tests__/**'], languageOptions: {globals: {...globals.jest, ...globals.node}}},
  {
    files: ['dev/**', 'e2e/**'],
    languageOptions: {globals: {...globals.browser, ...globals.node}},
  },
];
