// Renders the scenes in scenes/ from the dev entry's web export, against a temporary server.
import { mkdirSync, readdirSync } from "node:fs";
import path from "node:path";

import type { Browser } from "playwright-core";

import { startTemporaryServer } from "../temporaryServer";
import { saveScreenshot } from "./capture";
import { type Options, parseOptions, USAGE } from "./options";
import { launchBrowser, openPhonePage } from "./phone";
import { createSceneContext, type Scene, type Scenes } from "./sceneContext";
import { createTranslator } from "./translator";
import { exportApp, serveExport } from "./webExport";

const SCENES_DIRECTORY = path.join(__dirname, "scenes");
const PARALLEL_PAGE_COUNT = 3;

interface Job {
  name: string;
  scene: Scene;
  language: string;
  width: number;
}

function reportFailure(subject: string, error: unknown): void {
  console.error(`FAILED ${subject}: ${String(error)}`);
  process.exitCode = 1;
}

async function loadScenes(fileName: string): Promise<Pick<Job, "name" | "scene">[]> {
  try {
    const { scenes }: { scenes: Scenes } = await import(`./scenes/${fileName}`);
    return Object.entries(scenes).map(([key, scene]) => ({
      name: `${path.parse(fileName).name}-${key}`,
      scene,
    }));
  } catch (error) {
    reportFailure(fileName, error);
    return [];
  }
}

async function listJobs({ scenePrefixes, languages, widths }: Options): Promise<Job[]> {
  const scenes = (await Promise.all(readdirSync(SCENES_DIRECTORY).map(loadScenes))).flat();
  return scenes
    .filter(
      ({ name }) =>
        scenePrefixes.length === 0 || scenePrefixes.some((prefix) => name.startsWith(prefix)),
    )
    .flatMap((scene) =>
      languages.flatMap((language) => widths.map((width) => ({ ...scene, language, width }))),
    );
}

async function runJob(
  { name, scene, language, width }: Job,
  browser: Browser,
  apiUrl: string,
  options: Options,
): Promise<void> {
  const page = await openPhonePage(browser, language, width);
  page.on("pageerror", (error) => console.warn(`${name}: uncaught ${String(error)}`));

  function captureScreen(suffix?: string): Promise<void> {
    const fileName = `${suffix ? `${name}-${suffix}` : name}.${language}.${width}.png`;
    return saveScreenshot(page, path.join(options.outputDirectory, fileName), options.isFullHeight);
  }

  try {
    await serveExport(page.context(), options.exportDirectory);
    const t = await createTranslator(language);
    await scene(createSceneContext({ page, language, t, captureScreen }, apiUrl));
  } catch (error) {
    reportFailure(`scene=${name} language=${language} width=${width}`, error);
    await captureScreen("FAILED");
  } finally {
    await page.context().close();
  }
}

async function runJobs(jobs: Job[], apiUrl: string, options: Options): Promise<void> {
  const browser = await launchBrowser(apiUrl);
  // The workers share one iterator, so each job runs once.
  const queue = jobs.values();
  async function runWorker(): Promise<void> {
    for (const job of queue) {
      await runJob(job, browser, apiUrl, options).catch((error) => reportFailure(job.name, error));
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, runWorker));
  await browser.close();
}

async function main(): Promise<void> {
  const options = parseOptions();
  if (options.shouldPrintUsage) return console.log(USAGE);
  const jobs = await listJobs(options);
  if (jobs.length === 0) throw new Error(`No scene matches scenePrefixes=${options.scenePrefixes}`);
  if (options.shouldExport) exportApp(options.exportDirectory);
  mkdirSync(options.outputDirectory, { recursive: true });
  const server = await startTemporaryServer();
  await runJobs(jobs, server.apiUrl, options).finally(server.stop);
}

main().catch((error) => reportFailure("screenshots", error));
