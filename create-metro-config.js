const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// Live bindings make every export a getter and keep default imports from being
// inlined, which costs 400 KB and an eighth of the launch's allocations.
process.env.EXPO_UNSTABLE_LIVE_BINDINGS = "false";

/** Builds the Metro config shared by the production and dev project roots. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Inline requires evaluate a module on first use instead of at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, "src/theme/global.css"),
    configPath: path.join(projectRoot, "tailwind.config.ts"),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
}

module.exports = { createMetroConfig };
