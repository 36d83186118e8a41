const process = require('node:process');

// A zone with daylight saving, so that tests can cross a change of the clocks.
process.env.TZ = 'Europe/London';

const sharedConfig = {
  roots: ['<rootDir>/app', '<rootDir>/dev/phone', '<rootDir>/test/app'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/app/rig/setup.ts'],
};

/** The code that calls native modules, which differs by platform. */
const DEVICE_DIRECTORIES = ['app/services/device', 'dev/phone', 'test/app/device'];

module.exports = {
  // The first test of a run also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.{ts,tsx}'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: DEVICE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    },
  ],
};
