const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

/** Raises AsyncStorage's limit on Android from 6 MB. It is a ceiling, and reserves no space. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY],
  }));
};
