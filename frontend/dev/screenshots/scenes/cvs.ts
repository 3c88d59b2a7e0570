import { randomUUID } from "node:crypto";

import { createSampleCv, createSampleMatch, fetchSampleFile } from "../sampleData";
import type { SceneContext, Scenes } from "../sceneContext";

async function uploadFirstCv(
  { api, page, t, openRoute, pressControl }: SceneContext,
  sampleName: string,
) {
  const buffer = await fetchSampleFile(api, sampleName);
  await openRoute("/cvs");
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressControl(t("cvs.empty.action")),
  ]);
  // On the web, FormData cannot read React Native's `{uri, name, type}` file part.
  const formData = new FormData();
  formData.append("file", new Blob([buffer]), sampleName);
  const { data: storedFile } = await api.post("/files", formData);
  await page.route("**/files", (route) => route.fulfill({ json: storedFile }));
  await fileChooser.setFiles({
    name: "Maya Lindqvist CV.pdf",
    mimeType: "application/pdf",
    buffer,
  });
}

export const scenes: Scenes = {
  async empty({ t, signIn, openRoute, waitForText, captureScreen }) {
    await signIn();
    await openRoute("/cvs");
    await waitForText(t("cvs.empty.title"));
    await captureScreen();
  },

  async list({ api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    const olderCv = await createSampleCv(api, "Data engineering CV");
    await api.patch(`/cvs/${olderCv.id}`, { sections: olderCv.sections.slice(1, 3) });
    await api.post(`/cvs/${olderCv.id}/reports`, { id: randomUUID() });
    const { id: cvId, title } = await createSampleCv(api);
    const { jobDescriptionId } = await createSampleMatch(api, cvId);
    await api.post("/tailored-cvs", { id: randomUUID(), cvId, jobDescriptionId });
    await openRoute("/cvs");
    await waitForText(t("cvs.upload.action"));
    await captureScreen();
    await pressControl(t("cvs.menu", { title }));
    await captureScreen("menu");
    await pressControl(t("common.delete"));
    await captureScreen("delete");
    await pressControl(t("common.cancel"));
    await pressControl(t("cvs.menu", { title }));
    await pressControl(t("cvs.rename.action"));
    await captureScreen("rename");
  },

  async upload(context) {
    await context.signIn();
    // Unanswered status requests keep the screen on the parsing step.
    await context.page.route("**/cvs/*", () => {});
    await uploadFirstCv(context, "cv.pdf");
    await context.waitForText(context.t("cvs.upload.duration"));
    await context.captureScreen();
  },

  async "upload-error"(context) {
    await context.signIn();
    await uploadFirstCv(context, "scanned.pdf");
    await context.waitForText(context.t("errors.no_text_layer"));
    await context.captureScreen();
  },
};
