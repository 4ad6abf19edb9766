const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the maximum size of AsyncStorage's Android database to `sizeMb`. The default is 6 MB. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return modConfig;
  });
};
