const { dirname, join } = require('node:path');

// Packages that are published as untranspiled modules.
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  '@shopify/flash-list',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^axios$': require.resolve('axios'),
      '^ws$': join(dirname(require.resolve('ws/package.json')), 'index.js'),
    },
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', './tests/support/library-mocks.ts'],
    setupFilesAfterEnv: ['./tests/support/test-lifecycle.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './tests/support/global-setup.ts',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
