import { createSampleCv } from "../sampleData";
import type { Scenes } from "../sceneContext";

const SAVED_JOB_NUMBERS = [53, 9, 4, 3, 2, 1];

export const scenes: Scenes = {
  async search({ api, t, signIn, openRoute, pressControl, fillField, waitForText, captureScreen }) {
    await signIn();
    await createSampleCv(api);
    await openRoute("/jobs");
    await waitForText("Fernway");
    await captureScreen("results");
    await pressControl(t("jobs.filters.title"));
    await pressControl(t("jobs.filters.remoteOnly"), "switch");
    await pressControl(t("jobs.filters.lastMonth"), "radio");
    await captureScreen("filters");
    await pressControl(t("jobs.filters.showJobs"));
    await fillField(t("jobs.search.keywords"), "astronaut");
    await waitForText(t("jobs.search.noResults"));
    await captureScreen("empty");
    await pressControl(t("jobs.subTabs.shortlist"), "tab");
    await captureScreen("empty-shortlist");
  },

  async shortlist({ page, api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    await createSampleCv(api);
    for (const number of SAVED_JOB_NUMBERS) {
      await api.post("/saved-jobs", { externalId: `sample-${number}` });
    }
    await openRoute("/jobs");
    await pressControl(t("jobs.subTabs.shortlist"), "tab");
    await waitForText(t("jobs.gaps.title"));
    await captureScreen();
    await pressControl(/^Senior Backend Engineer,/);
    await waitForText(t("jobs.detail.description"));
    await captureScreen("detail");
    await page.route(/api\.localhost/, (route) => route.abort());
    await openRoute("/jobs");
    await waitForText(t("jobs.search.offlineMessage"));
    await captureScreen("offline");
  },
};
