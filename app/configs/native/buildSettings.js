// The files in this directory run in Node during a build, which is why they are CommonJS.
const { env } = require('node:process');

const DEFAULT_APP_ID = 'org.stillpond.app';

function readSetting(name) {
  return env[name]?.trim() || undefined;
}

function readBuildNumber() {
  const buildNumber = readSetting('BUILD_NUMBER') ?? '1';
  if (!/^[1-9]\d{0,8}$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, but it is "${buildNumber}".`);
  }
  return Number(buildNumber);
}

function readBuildSettings() {
  return {
    apiUrl: readSetting('EXPO_PUBLIC_API_URL'),
    buildNumber: readBuildNumber(),
    appIds: {
      ios: readSetting('IOS_BUNDLE_ID') ?? DEFAULT_APP_ID,
      android: readSetting('ANDROID_PACKAGE') ?? DEFAULT_APP_ID,
    },
    firebaseFiles: {
      ios: readSetting('GOOGLE_SERVICES_PLIST'),
      android: readSetting('GOOGLE_SERVICES_JSON'),
    },
  };
}

module.exports = { readBuildSettings };
