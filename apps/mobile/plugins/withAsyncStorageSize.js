const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises Android's AsyncStorage limit, which is 6 MB by default, to `sizeMb`. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMb),
    );
    return modConfig;
  });
};
