const { availableParallelism } = require("node:os");

// A zone west of UTC exposes code that shifts a date-only value to the previous day.
process.env.TZ = "America/Los_Angeles";

// Babel and React allocate short-lived objects, so a larger young generation saves worker time.
process.env.NODE_OPTIONS ??= "--max-semi-space-size=64";

function createProject(displayName, platform, fileNamePattern) {
  // The preset omits `engine`, and would compile for an older Hermes than the app ships with.
  const caller = { name: "metro", bundler: "jest", platform, engine: "hermes" };
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/tests/**/${fileNamePattern}`],
    transform: { "\\.[jt]sx?$": ["babel-jest", { caller }] },
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      // Node's build of axios sends real requests; its React Native build needs XMLHttpRequest.
      "^axios$": require.resolve("axios"),
      "\\.css$": "<rootDir>/tests/support/emptyModule.ts",
      "^@/(.*)$": "<rootDir>/src/$1",
    },
  };
}

function createScreenProject(platform, fileNamePattern) {
  return {
    ...createProject(platform, platform, fileNamePattern),
    globalSetup: "<rootDir>/tests/support/globalSetup.ts",
    globalTeardown: "<rootDir>/tests/support/globalTeardown.ts",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  // Jest's default on 2 cores is one worker. With a cold cache, a fourth worker would only repeat
  // the transforms of one of the three projects.
  maxWorkers: Math.min(availableParallelism(), 3),
  testSequencer: "<rootDir>/tests/support/sequencer.js",
  testTimeout: 120_000,
  projects: [
    createProject("unit", "ios", "*.test.ts"),
    createScreenProject("ios", "*.test.tsx"),
    // Acceptance checks and platform-dependent behaviour run on both presets.
    createScreenProject("android", "*.platforms.test.tsx"),
  ],
};
