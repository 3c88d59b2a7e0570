// A zone west of UTC exposes code that shifts a date-only value to the previous day.
process.env.TZ = "America/Los_Angeles";

const sharedConfig = {
  resolver: "react-native-worklets/jest/resolver",
  moduleNameMapper: {
    // Node's build of axios sends real requests; its React Native build needs XMLHttpRequest.
    "^axios$": require.resolve("axios"),
    "\\.css$": "<rootDir>/tests/support/emptyModule.ts",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
};

function createScreenProject(platform, fileNamePattern) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/tests/**/${fileNamePattern}`],
    globalSetup: "<rootDir>/tests/support/globalSetup.ts",
    globalTeardown: "<rootDir>/tests/support/globalTeardown.ts",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "unit",
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/tests/**/*.test.ts"],
    },
    createScreenProject("ios", "*.test.tsx"),
    // Acceptance checks and platform-dependent behaviour run on both presets.
    createScreenProject("android", "*.platforms.test.tsx"),
  ],
};
