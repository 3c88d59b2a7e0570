import { writeFile } from "node:fs/promises";

import type { Page } from "playwright-core";

const FRAME_INTERVAL_MS = 300;
const MAX_FRAME_COUNT = 6;
const MAX_HEIGHT = 6000;

function measureOverflow(page: Page): Promise<number> {
  return page.locator("div").evaluateAll((elements) => {
    const scrollViews = elements.filter(
      (element) =>
        getComputedStyle(element).overflowY === "auto" && !element.closest("[aria-hidden=true]"),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

/** Returns the first frame that equals its predecessor, or the last one of a moving screen. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  let previousFrame: Buffer = Buffer.alloc(0);
  for (let index = 0; index < MAX_FRAME_COUNT; index += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ animations: "disabled" });
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

export async function saveScreenshot(
  page: Page,
  filePath: string,
  isFullHeight: boolean,
): Promise<void> {
  const viewport = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  let frame = await captureStableFrame(page);
  const overflow = isFullHeight ? await measureOverflow(page) : 0;
  if (overflow > 0) {
    await page.setViewportSize({
      ...viewport,
      height: Math.min(viewport.height + overflow, MAX_HEIGHT),
    });
    frame = await captureStableFrame(page);
    await page.setViewportSize(viewport);
  }
  await writeFile(filePath, frame);
  console.log(filePath);
}
