const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** A config plugin that sets the total size of AsyncStorage on Android, 6 MB by default. */
module.exports = function withStorageLimit(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradleConfig;
  });
};
