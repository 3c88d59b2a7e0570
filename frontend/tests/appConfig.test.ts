import { SUPPORTED_LANGUAGES } from "@/locales/languages";

import config from "../app.config";

it.each(SUPPORTED_LANGUAGES)("has a native microphone prompt in %s", (language) => {
  expect(config.locales[language]).toEqual({
    ios: { NSMicrophoneUsageDescription: expect.stringContaining("Hirelight") },
  });
});

it.each(["ACCESS_WIFI_STATE", "USE_BIOMETRIC", "USE_FINGERPRINT"])(
  "blocks the Android permission %s, which only a library declares",
  (name) => {
    expect(config.android.blockedPermissions).toContain(`android.permission.${name}`);
  },
);
