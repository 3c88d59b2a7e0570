// Exports the native bundles. Fails if one has no styles, or a production one has a dev/ module.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

// Source maps name each module by its path from the repository root.
const ENTRY_MODULE = "/frontend/index.tsx";
const DEV_MODULE_PREFIX = "/frontend/dev/";
/** NativeWind's call that registers the compiled classes, with one class from the app's theme. */
const STYLES_PATTERN = /injectData\)?\(\{.*"rounded-row":/;

interface Bundle {
  name: string;
  code: string;
  modules: string[];
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "hirelight-bundles-"));

function readFileByExtension(directory: string, extension: string): string {
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`directory=${directory} has no file with extension=${extension}`);
  return readFileSync(path.join(directory, fileName), "utf8");
}

function exportBundles(projectRoot: string, platforms: string[]): Bundle[] {
  const projectName = path.basename(projectRoot);
  const outputDirectory = path.join(temporaryDirectory, projectName);
  execFileSync(
    "npx",
    // The Hermes compiler has no Linux Arm binary, and bytecode does not change the module list.
    [
      "expo",
      "export",
      ...platforms.flatMap((platform) => ["--platform", platform]),
      "--no-bytecode",
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ],
    {
      cwd: projectRoot,
      // TMPDIR gives Metro a separate cache, so that no later build reuses the example address.
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: "https://api.example.com",
        TMPDIR: temporaryDirectory,
      },
      stdio: "inherit",
    },
  );
  return platforms.map((platform) => {
    const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
    return {
      name: `${projectName}/${platform}`,
      code: readFileByExtension(bundleDirectory, ".js"),
      modules: JSON.parse(readFileByExtension(bundleDirectory, ".map")).sources,
    };
  });
}

function checkStyles({ name, code }: Bundle): void {
  if (!STYLES_PATTERN.test(code)) {
    throw new Error(`The bundle ${name} registers no NativeWind styles`);
  }
  console.log(`${name}: styles registered`);
}

function checkProductionModules({ name, modules }: Bundle): void {
  if (!modules.includes(ENTRY_MODULE)) {
    throw new Error(`The source map of ${name} does not list ${ENTRY_MODULE}`);
  }
  const devModules = modules.filter((modulePath) => modulePath.startsWith(DEV_MODULE_PREFIX));
  if (devModules.length > 0) {
    throw new Error(`The bundle ${name} includes ${devModules.join(", ")}`);
  }
  console.log(`${name}: ${modules.length} modules, none from dev/`);
}

try {
  const productionBundles = exportBundles(path.join(__dirname, ".."), ["ios", "android"]);
  productionBundles.forEach(checkProductionModules);
  productionBundles.forEach(checkStyles);
  exportBundles(__dirname, ["android"]).forEach(checkStyles);
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
