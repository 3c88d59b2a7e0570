import { createSampleCv } from "../sampleData";
import type { Scenes } from "../sceneContext";

const SAVED_JOB_NUMBERS = [53, 9, 4, 3, 2, 1];
const JOB_REQUEST_PATTERN = /api\.localhost\/(?:saved-)?jobs/;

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

  async expired({ page, api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    const { data: savedJob } = await api.post("/saved-jobs", { externalId: "sample-1" });
    const snapshot = { ...savedJob.snapshot, postedAt: "2025-06-24T09:00:00Z" };
    const json = { results: [{ ...savedJob, snapshot, isExpired: true }], next: null };
    await page.route("**/saved-jobs", (route) => route.fulfill({ json }));
    await openRoute("/jobs");
    await pressControl(t("jobs.subTabs.shortlist"), "tab");
    await waitForText(t("jobs.expired"));
    await captureScreen();
    await pressControl(/^Senior Backend Engineer,/);
    await waitForText(t("jobs.detail.expiredMessage"));
    await captureScreen("detail");
  },

  async states({ page, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    await page.route(JOB_REQUEST_PATTERN, () => {});
    await openRoute("/jobs");
    await waitForText(t("jobs.matchCv.missing"));
    await captureScreen("loading");
    await page.route(JOB_REQUEST_PATTERN, (route) => route.fulfill({ status: 500 }));
    await page.reload();
    await waitForText(t("errors.server_error"));
    await captureScreen("search-error");
    await pressControl(t("jobs.subTabs.shortlist"), "tab");
    await waitForText(t("errors.server_error"));
    await captureScreen("shortlist-error");
    await openRoute("/job/unknown");
    await waitForText(t("errors.server_error"));
    await captureScreen("detail-error");
    await page.unroute(JOB_REQUEST_PATTERN);
    await pressControl(t("common.retry"));
    await waitForText(t("jobs.detail.missingMessage"));
    await captureScreen("unlisted");
  },
};
