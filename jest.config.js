const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'immer|react-redux|@reduxjs|fast-check|pure-rand|d3-|internmap|@hookform';

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The entry point that Metro resolves. In the CommonJS build, Babel finds no worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

/** @param {'ios' | 'android'} platform */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/lib/native/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts', '<rootDir>/test/setup/platform.ts'],
  };
}

module.exports = {
  // The first render in a worker transforms the whole route tree.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
      testMatch: ['<rootDir>/**/*.test.ts', '!**/lib/native/**'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
