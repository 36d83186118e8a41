const process = require('node:process');

// A zone with daylight saving, so that tests can cross a change of the clocks.
process.env.TZ = 'Europe/London';

/** React Native needs Babel for its Flow syntax, and Expo for its inlined constants. */
const BABEL_PACKAGES = 'node_modules.(react-native[^-]|@react-native[^-]|@?expo|jest-expo)';

const sharedConfig = {
  roots: ['<rootDir>/app', '<rootDir>/dev/phone', '<rootDir>/test/app'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/app/rig/setup.ts'],
  // Sucrase compiles many times faster. What it does not match falls through to the preset's Babel.
  transform: {
    [`^(?!.*${BABEL_PACKAGES}).+\\.[jt]sx?$`]: [
      '@sucrase/jest-plugin',
      { jsxRuntime: 'automatic', production: true },
    ],
  },
};

/** The code that calls native modules, which differs by platform. */
const DEVICE_DIRECTORIES = ['app/services/device', 'dev/phone', 'test/app/device'];

module.exports = {
  // The default leaves one core idle, which is half of a CI machine. Each worker takes over 1 GB.
  maxWorkers: 2,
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
