import path from "node:path";

import { type ExpoConfig, getConfig } from "expo/config";

const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor } = getConfig(
  path.join(__dirname, ".."),
  { skipPlugins: true },
).exp;

/** Expo Go ignores native settings. The web platform serves only the screenshot script. */
const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ["ios", "android", "web"],
};

export default config;
