import { randomUUID } from "node:crypto";

import type { AxiosInstance } from "axios";

import { createSampleCv } from "../sampleData";
import type { Scenes } from "../sceneContext";

const DAY_MS = 86_400_000;
const SAMPLE_APPLICATIONS = [
  { title: "Platform Engineer", company: "Tidewater Labs", stages: [] },
  { title: "Lead Software Engineer", company: "Orchard Health", stages: [] },
  { title: "Python Developer", company: "Ledgerline", stages: ["screening"] },
  { title: "Senior Backend Engineer", company: "Fernway", stages: ["screening", "interview"] },
  { title: "Senior Data Engineer", company: "Meridian Freight", stages: ["rejected"] },
];

function getPastTimestamp(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

/** Returns the ids in the order of `SAMPLE_APPLICATIONS`. */
function createSampleApplications(api: AxiosInstance, cvId?: string): Promise<string[]> {
  return Promise.all(
    SAMPLE_APPLICATIONS.map(async ({ stages, ...values }, index) => {
      const id = randomUUID();
      const ageDays = 2 + index * 4;
      const editedAt = getPastTimestamp(ageDays);
      await api.post("/applications", {
        ...values,
        id,
        cvId,
        editedAt,
        stage: "applied",
        appliedAt: editedAt.slice(0, 10),
        jobUrl: `https://example.com/jobs/${index}`,
        notes: "Second round is with Priya, the head of platform. Ask about the on-call rota.",
      });
      for (const [stageIndex, stage] of stages.entries()) {
        await api.patch(`/applications/${id}`, {
          stage,
          editedAt: getPastTimestamp(ageDays - 5 * (stageIndex + 1)),
        });
      }
      return id;
    }),
  );
}

export const scenes: Scenes = {
  async form({ t, signIn, openRoute, pressControl, fillField, waitForText, captureScreen }) {
    await signIn();
    await openRoute("/tracker");
    await waitForText(t("tracker.empty.title"));
    await captureScreen("empty");
    await pressControl(t("tracker.add"));
    await fillField(t("tracker.fields.title"), "Platform Engineer");
    await pressControl(t("common.save"));
    await captureScreen("invalid");
    await pressControl(t("ui.back"));
    await captureScreen("discard");
  },

  async board({ page, api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    await createSampleApplications(api, (await createSampleCv(api)).id);
    await openRoute("/tracker");
    await waitForText("Platform Engineer");
    await captureScreen();
    await pressControl(t("tracker.move.label", { title: "Platform Engineer" }));
    await captureScreen("move");
    await pressControl(t("common.close"));
    await page.getByText("Platform Engineer").hover();
    await page.mouse.down();
    await page.getByTestId("drag-preview").waitFor();
    await page.mouse.move(200, 470, { steps: 4 });
    await captureScreen("drag");
    await page.mouse.up();
    await pressControl(/^Senior Backend Engineer,/);
    await waitForText(t("tracker.detail.history"));
    await captureScreen("detail");
    await page.getByText(t("tracker.delete.action")).scrollIntoViewIfNeeded();
    await captureScreen("detail-end");
    await pressControl(t("tracker.form.editTitle"));
    await waitForText(t("tracker.fields.appliedAt"));
    await captureScreen("edit");
  },

  async states({ page, t, signIn, openRoute, waitForText, captureScreen }) {
    await signIn();
    await page.route("**/applications", () => {});
    await openRoute("/tracker");
    await waitForText(t("tracker.add"));
    await captureScreen("loading");
    await page.route("**/applications", (route) => route.fulfill({ status: 500 }));
    await page.reload();
    await waitForText(t("errors.server_error"));
    await captureScreen("error");
  },

  async sync({ page, api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    const [deletedId] = await createSampleApplications(api);
    await openRoute("/tracker");
    await pressControl(t("tracker.move.label", { title: "Platform Engineer" }));
    await api.delete(`/applications/${deletedId}`);
    await pressControl(t("tracker.stages.offer"), "radio");
    await waitForText(t("tracker.sync.deletedElsewhere"));
    await captureScreen("rejected");
    await pressControl(t("tracker.sync.dismiss"));
    await page.route(/api\.localhost/, (route) => route.abort());
    await pressControl(t("tracker.move.label", { title: "Lead Software Engineer" }));
    await pressControl(t("tracker.stages.screening"), "radio");
    await waitForText(t("ui.offlineBanner"));
    await captureScreen("offline");
  },
};
