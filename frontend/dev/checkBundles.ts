// Exports the iOS and Android production bundles, and fails if either has a module from dev/.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PLATFORMS = ["ios", "android"];
// Source maps name each module by its path from the repository root.
const ENTRY_MODULE = "/frontend/index.tsx";
const DEV_MODULE_PREFIX = "/frontend/dev/";

function exportBundles(outputDirectory: string, cacheDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync(
    "npx",
    // The Hermes compiler has no Linux Arm binary, and bytecode does not change the module list.
    [
      "expo",
      "export",
      ...platformArguments,
      "--no-bytecode",
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ],
    {
      cwd: path.join(__dirname, ".."),
      // TMPDIR gives Metro a separate cache, so that no later build reuses the example address.
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: "https://api.example.com",
        TMPDIR: cacheDirectory,
      },
      stdio: "inherit",
    },
  );
}

function listModules(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), "utf8"))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

function checkModules(platform: string, modules: string[]): void {
  if (!modules.includes(ENTRY_MODULE)) {
    throw new Error(`The source map for platform=${platform} does not list ${ENTRY_MODULE}`);
  }
  const devModules = modules.filter((modulePath) => modulePath.startsWith(DEV_MODULE_PREFIX));
  if (devModules.length > 0) {
    throw new Error(`The bundle for platform=${platform} includes ${devModules.join(", ")}`);
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/`);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "hirelight-bundles-"));
const outputDirectory = path.join(temporaryDirectory, "dist");
try {
  exportBundles(outputDirectory, temporaryDirectory);
  for (const platform of PLATFORMS) {
    checkModules(platform, listModules(outputDirectory, platform));
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
