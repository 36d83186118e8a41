const path = require('node:path');

const { version } = require('../../package.json');
const { readBuildSettings } = require('./buildSettings');
const withStorageSize = require('./withStorageSize');

const IMAGE_DIRECTORY = path.join(__dirname, '..', '..', 'assets', 'images');

/** Declared by Expo's template or by a library, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const FACE_ID_PURPOSE = 'Stillpond uses Face ID to unlock your journal, if you choose to lock it.';
const CALENDAR_PURPOSE =
  'Stillpond adds a class or a reminder to your calendar when you ask it to.';

const FIREBASE_PLUGINS = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  // Firebase's Swift packages cannot be linked statically.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

/** The configuration that the release and the development build share. */
function createExpoConfig(projectRoot) {
  const { apiUrl, buildNumber, appIds, firebaseFiles } = readBuildSettings();
  const firebasePlatforms = Object.keys(firebaseFiles).filter((name) => firebaseFiles[name]);
  const getImagePath = (name) => path.relative(projectRoot, path.join(IMAGE_DIRECTORY, name));

  return withStorageSize({
    name: 'Stillpond',
    slug: 'stillpond',
    scheme: 'stillpond',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getImagePath('icon.png'),
    ios: {
      bundleIdentifier: appIds.ios,
      buildNumber: String(buildNumber),
      googleServicesFile: firebaseFiles.ios,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appIds.android,
      versionCode: buildNumber,
      googleServicesFile: firebaseFiles.android,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon.png'),
        backgroundColor: '#A5DAD5',
      },
      // The journal leaves the phone only by sync or export.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ['expo-calendar', { calendarPermission: CALENDAR_PURPOSE, remindersPermission: false }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PURPOSE }],
      // The app is in English. A mirrored layout would move the week numbers off their drawn stones.
      ['expo-localization', { supportsRTL: false }],
      ['expo-secure-store', { faceIDPermission: FACE_ID_PURPOSE }],
      [
        'expo-splash-screen',
        {
          image: getImagePath('splash.png'),
          imageWidth: 240,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#141F2D' },
        },
      ],
      ['expo-video', { supportsBackgroundPlayback: true }],
      ...(firebasePlatforms.length > 0 ? FIREBASE_PLUGINS : []),
    ],
    extra: { apiUrl, firebasePlatforms },
  });
}

module.exports = { createExpoConfig };
