import { randomUUID } from "node:crypto";

import type { AxiosInstance } from "axios";

import type { CoverLetter } from "../../../src/api/coverLetters";
import { createSampleCv, SAMPLE_JOB_POST } from "../sampleData";
import type { Scenes } from "../sceneContext";

async function createSampleLetter(api: AxiosInstance): Promise<CoverLetter> {
  const cv = await createSampleCv(api);
  const { data: job } = await api.post("/job-descriptions", SAMPLE_JOB_POST);
  const response = await api.post<CoverLetter>("/cover-letters", {
    id: randomUUID(),
    cvId: cv.id,
    jobDescriptionId: job.id,
    tone: "formal",
    length: "standard",
  });
  return response.data;
}

export const scenes: Scenes = {
  async new({ api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    await createSampleCv(api);
    await openRoute("/cvs");
    await pressControl(t("letters.subTabs.letters"), "tab");
    await captureScreen("empty");
    await pressControl(t("letters.new.title"));
    await pressControl(t("letters.new.generate"));
    await captureScreen("invalid");
    const { data: job } = await api.post("/job-descriptions", SAMPLE_JOB_POST);
    await openRoute(`/letter/new?jobDescriptionId=${job.id}`);
    await waitForText(SAMPLE_JOB_POST.title);
    await captureScreen("prefilled");
  },

  async saved({ api, t, signIn, openRoute, pressControl, captureScreen }) {
    await signIn();
    await createSampleLetter(api);
    await openRoute("/cvs");
    await pressControl(t("letters.subTabs.letters"), "tab");
    await captureScreen("list");
    await pressControl(new RegExp(SAMPLE_JOB_POST.title));
    await captureScreen("draft");
    await pressControl(t("letters.regenerate.action"));
    await captureScreen("regenerate");
  },

  async conflict({
    api,
    t,
    signIn,
    openRoute,
    pressControl,
    fillField,
    waitForText,
    captureScreen,
  }) {
    await signIn();
    const letter = await createSampleLetter(api);
    await openRoute(`/letter/${letter.id}`);
    await pressControl(new RegExp(t("letters.sender.title")));
    await captureScreen("sender");
    await pressControl(t("common.done"));
    await api.patch(`/cover-letters/${letter.id}`, { body: "Edited on another device" });
    await fillField(t("letters.body"), letter.body.replace("\n\n", "\n\nI cut costs by [?]%. "));
    await waitForText(t("editor.conflict.choose"));
    await captureScreen();
    await pressControl(t("letters.menu"));
    await captureScreen("menu");
  },
};
