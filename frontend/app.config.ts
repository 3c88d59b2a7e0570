import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

const APPLICATION_ID = "app.hirelight";
const BACKGROUND_COLOR = "#000000";
const ASYNC_STORAGE_SIZE_MB = 50;
const LOCALES_DIRECTORY = path.join(__dirname, "src/locales");

const languages = readdirSync(LOCALES_DIRECTORY, { recursive: true, encoding: "utf8" })
  .filter((filePath) => path.basename(filePath) === "account.json")
  .map((filePath) => path.dirname(filePath))
  .sort();

function readMicrophonePrompt(language: string): string {
  const json = readFileSync(path.join(LOCALES_DIRECTORY, language, "account.json"), "utf8");
  return JSON.parse(json).microphonePermission;
}

function createNativeStrings(language: string) {
  // Expo writes the value into InfoPlist.strings without escaping it.
  const prompt = readMicrophonePrompt(language).replaceAll('"', '\\"');
  return { ios: { NSMicrophoneUsageDescription: prompt } };
}

const config: ExpoConfig = {
  name: "Hirelight",
  slug: "hirelight",
  version: "1.0.0",
  scheme: "hirelight",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    languages.map((language) => [language, createNativeStrings(language)]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    // Expo's template and the native libraries declare these, and the app uses none of them.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      "expo-audio",
      {
        microphonePermission: readMicrophonePrompt("en"),
        enableBackgroundPlayback: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    // `supportsRTL` is omitted: on iOS it overrides the direction that the app sets.
    ["expo-localization", { supportedLocales: languages }],
    "@react-native-community/datetimepicker",
  ],
};

/** Raises AsyncStorage's 6 MB default on Android: an account can save any number of documents. */
function withAsyncStorageSize(expoConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(expoConfig, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

export default withAsyncStorageSize(config);
