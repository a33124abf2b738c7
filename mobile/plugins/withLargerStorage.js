const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage on Android holds 6 MB unless told otherwise. */
module.exports = function withLargerStorage(config) {
  return withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return gradle;
  });
};
