const untranspiledPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/failOnConsoleOutput.js'],
  testMatch: ['**/*.test.js'],
  // The first test of a file also pays for transforming the modules that load lazily.
  testTimeout: 60000,
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
};
