const {availableParallelism} = require('node:os');

const MAX_WORKER_COUNT = 4;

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
  // Jest's default gives a two-core machine a single worker.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/failOnConsoleOutput.js'],
  testMatch: ['**/*.test.js'],
  // The first test of a file also pays for transforming the modules that load lazily.
  testTimeout: 60000,
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  // Node retains the modules of finished test files, so a worker is replaced above this heap size.
  workerIdleMemoryLimit: '512MB',
};
