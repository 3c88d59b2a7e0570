import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { chromium } from "playwright-core";

import { findChromium } from "../../dev/chromium";

const BACKEND_DIRECTORY = path.join(__dirname, "../../../backend");

async function printDocuments(documents: string[], outputDirectory: string) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ["--font-render-hinting=none"],
  });
  try {
    const page = await browser.newPage();
    const pdfPaths = documents.map((_, index) => path.join(outputDirectory, `${index}.pdf`));
    for (const [index, html] of documents.entries()) {
      await page.setContent(html);
      await page.pdf({ path: pdfPaths[index], preferCSSPageSize: true });
    }
    return pdfPaths;
  } finally {
    await browser.close();
  }
}

async function parseFiles(pdfPaths: string[]) {
  const python = path.join(BACKEND_DIRECTORY, ".venv/bin/python");
  const { stdout } = await promisify(execFile)(python, ["-m", "dev.parse_files", ...pdfPaths], {
    cwd: BACKEND_DIRECTORY,
    maxBuffer: Infinity,
  });
  return JSON.parse(stdout);
}

/** Prints each document in one Chromium, and returns the output of `dev.parse_files` by key. */
export async function printAndParse(htmlByKey: Record<string, string>) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "hirelight-pdfs-"));
  try {
    const pdfPaths = await printDocuments(Object.values(htmlByKey), outputDirectory);
    const results = await parseFiles(pdfPaths);
    return Object.fromEntries(Object.keys(htmlByKey).map((key, index) => [key, results[index]]));
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
