import { execFileSync } from "node:child_process";
import { statSync } from "node:fs";
import path from "node:path";

import type { BrowserContext } from "playwright-core";

export const APP_URL = "http://app.localhost";

/** A constant address keeps Metro's cache valid. Chromium resolves it to each run's server. */
export const API_HOSTNAME = "api.localhost";

export function exportApp(exportDirectory: string): void {
  execFileSync(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", exportDirectory],
    {
      cwd: path.join(__dirname, ".."),
      env: { ...process.env, EXPO_PUBLIC_API_URL: `http://${API_HOSTNAME}` },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
}

/** Serves the export's files at `APP_URL`, and index.html for every route of the app. */
export async function serveExport(context: BrowserContext, exportDirectory: string): Promise<void> {
  await context.route(`${APP_URL}/**`, (route) => {
    const filePath = path.join(exportDirectory, new URL(route.request().url()).pathname);
    const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
    return route.fulfill({ path: isFile ? filePath : path.join(exportDirectory, "index.html") });
  });
}
