import { SUPPORTED_LANGUAGES } from "@/locales/languages";

import config from "../../app.config";

it.each(SUPPORTED_LANGUAGES)("has a native microphone prompt in %s", (language) => {
  expect(config.locales[language]).toEqual({
    ios: { NSMicrophoneUsageDescription: expect.stringContaining("Hirelight") },
  });
});
