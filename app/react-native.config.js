const { readBuildSettings } = require('./configs/native/buildSettings');

const { firebaseFiles } = readBuildSettings();

/** Crashlytics' build step fails without the provider's Firebase file, so Firebase is left out. */
const platforms = {
  ...(!firebaseFiles.ios && { ios: null }),
  ...(!firebaseFiles.android && { android: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
