const { default: DefaultSequencer } = require("@jest/test-sequencer");

const PROJECT_NAMES = ["ios", "android", "unit"];

/**
 * Starts with one test file of each project. Each project has its own transform cache, so with a
 * cold cache the workers fill different caches instead of all transforming the same files.
 */
module.exports = class ProjectSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstTests = PROJECT_NAMES.flatMap(
      (name) => sortedTests.find(({ context }) => context.config.displayName.name === name) ?? [],
    );
    return [...new Set([...firstTests, ...sortedTests])];
  }
};
