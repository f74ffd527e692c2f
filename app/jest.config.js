const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = ['@reduxjs/toolkit', 'immer', 'react-redux'];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
  testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // The Node build of axios, because Jest has no XMLHttpRequest.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
  ),
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
