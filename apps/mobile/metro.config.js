const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// Expo runs from a workspace directory, so the dev workspace can reuse this file unchanged.
const config = getDefaultConfig(process.cwd());

// Babel converts the ES modules, as it does in Jest. Expo's own conversion emits a getter for each
// export and helpers in each file, which makes the bytecode larger (see docs/performance.md).
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = withNativeWind(config, {
  input: require.resolve("./global.css"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
