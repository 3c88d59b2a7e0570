import { type Browser, chromium, type Page } from "playwright-core";

import { getLanguageDirection } from "../../src/utils/textDirection";
import { findChromium } from "../chromium";
import { API_HOSTNAME, APP_URL } from "./webExport";

const MIN_NOTCHED_WIDTH = 360;
const NOTCHED_PHONE = { height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { height: 568, insets: { top: 20, bottom: 0 } };
const ACTION_TIMEOUT_MS = 30_000;

/** Removes the differences between react-native-web's rendering and a phone's. */
const NATIVE_CSS = `
  .text-left { text-align: start !important; }
  .text-right { text-align: end !important; }
  div:has(> input[role="switch"]) > :nth-child(2) { background-color: white !important; }
  [dir="rtl"] div:has(> input[role="switch"]) { direction: ltr; transform: scaleX(-1); }
  * { outline: none !important; }
  [data-testid="dev-menu-button"] { display: none !important; }
`;

export function launchBrowser(apiUrl: string): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=MAP ${API_HOSTNAME} ${new URL(apiUrl).host}`,
      // The API serves phones only, so it sends no CORS headers.
      "--disable-web-security",
      "--use-fake-device-for-media-stream",
      "--font-render-hinting=none",
    ],
  });
}

export async function openPhonePage(
  browser: Browser,
  language: string,
  width: number,
): Promise<Page> {
  const { height, insets } = width >= MIN_NOTCHED_WIDTH ? NOTCHED_PHONE : SMALL_PHONE;
  const context = await browser.newContext({
    baseURL: APP_URL,
    viewport: { width, height },
    deviceScaleFactor: 2,
    locale: language === "en" ? "en-GB" : language,
    reducedMotion: "reduce",
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.addInitScript(
    ({ css, direction }) => {
      // Marks the app's reload for this direction as done: `I18nManager` has no effect on the web.
      localStorage.setItem("language/reloadDirection", direction);
      document.addEventListener("DOMContentLoaded", () => {
        document.documentElement.dir = direction;
        document.head.append(Object.assign(document.createElement("style"), { textContent: css }));
      });
    },
    { css: NATIVE_CSS, direction: getLanguageDirection(language) },
  );
  return page;
}
