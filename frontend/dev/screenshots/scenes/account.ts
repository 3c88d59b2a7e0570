import type { SceneContext, Scenes } from "../sceneContext";
import { API_HOSTNAME } from "../webExport";

const SAMPLE_USAGE = {
  atsScores: 12,
  optimizations: 47,
  tailoredCvs: 3,
  coverLetters: 15,
  interviews: 4,
};

/** A row's accessible name also includes its subtitle or value. */
function pressRow(page: SceneContext["page"], title: string): Promise<void> {
  return page.getByRole("button", { name: title }).last().click();
}

export const scenes: Scenes = {
  async overview({ page, api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    await api.post("/dev/usage", SAMPLE_USAGE);
    await openRoute("/account");
    await waitForText(t("billing.counters.optimizations"));
    await captureScreen();

    const rowTitles = {
      language: t("account.language.title"),
      download: t("account.download.title"),
      signOut: t("account.signOut.action"),
      deletion: t("account.deletion.action"),
    };
    for (const [suffix, title] of Object.entries(rowTitles)) {
      await pressRow(page, title);
      await captureScreen(suffix);
      await pressControl(t("common.close"));
    }
  },

  async grace({ t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn({ status: "grace" });
    await openRoute("/account");
    await waitForText(t("account.grace.title"));
    await captureScreen();
    await pressControl(t("common.tabs.cvs"), "tab");
    await captureScreen("cvs");
  },

  async expired({ t, signIn, openRoute, waitForText, captureScreen }) {
    await signIn({ status: "expired" });
    await openRoute("/account");
    await waitForText(t("account.plan.noAccess"));
    await captureScreen();
  },

  async noPlan({ t, signIn, openRoute, waitForText, captureScreen }) {
    await signIn({ tier: "none" });
    await openRoute("/account");
    await waitForText(t("account.plan.noAccess"));
    await captureScreen();
  },

  async offline({ page, api, t, signIn, openRoute, waitForText, captureScreen }) {
    await signIn();
    const { data: user } = await api.get("/me");
    await page.addInitScript(
      (key) => localStorage.setItem(key, "{}"),
      `account/${user.id}/data/interviews/sample/unsentRecording`,
    );
    await page.route(`http://${API_HOSTNAME}/**`, (route) => route.abort());
    await openRoute("/account");
    await waitForText(t("ui.offlineMessage"));
    await captureScreen();
    await pressRow(page, t("account.signOut.action"));
    await captureScreen("signOut");
  },
};
