const { loadProjectEnv } = require('@expo/env');

const { readBuildSettings } = require('./buildSettings');

/** Leaves Firebase out where it has no file, because Crashlytics' build step would fail. */
function createAutolinkingConfig(projectRoot) {
  // Gradle and CocoaPods run autolinking without Expo's CLI, which is what usually reads `.env`.
  loadProjectEnv(projectRoot, { silent: true });
  const { firebaseFiles } = readBuildSettings();
  const platforms = {
    ...(!firebaseFiles.ios && { ios: null }),
    ...(!firebaseFiles.android && { android: null }),
  };
  return {
    dependencies: {
      '@react-native-firebase/app': { platforms },
      '@react-native-firebase/crashlytics': { platforms },
    },
  };
}

module.exports = { createAutolinkingConfig };
