const fs = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";

function withRulesResource(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const fileName = `${RESOURCE_NAME}.xml`;
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/main/res/xml",
      );
      await fs.cp(path.join(__dirname, fileName), path.join(outputDirectory, fileName));
      return modConfig;
    },
  ]);
}

/** From Android 12 on, `allowBackup: false` no longer stops a device-to-device transfer. */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
