const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Returns the Metro configuration for `projectRoot`: this directory or `dev/`. */
function createMetroConfig(projectRoot) {
  // From any other directory, NativeWind omits every style from the iOS and Android bundles.
  if (process.cwd() !== projectRoot) {
    throw new Error(`Run Expo in projectRoot=${projectRoot}, not in cwd=${process.cwd()}`);
  }
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, "global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
