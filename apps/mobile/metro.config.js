const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// Expo runs from a workspace directory, so the dev workspace can reuse this file unchanged.
module.exports = withNativeWind(getDefaultConfig(process.cwd()), {
  input: require.resolve("./global.css"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
