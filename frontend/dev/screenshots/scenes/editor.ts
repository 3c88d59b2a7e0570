import type { Cv } from "@/api/cvs";

import { createSampleCv } from "../sampleData";
import type { SceneContext, Scenes } from "../sceneContext";

const WEAK_BULLET = "Worked on internal tools for the support team";

async function openEditor(
  { page, api, t, signIn, openRoute, waitForText }: SceneContext,
  selectedText?: string,
): Promise<Cv> {
  await signIn();
  const cv = await createSampleCv(api);
  const lines = cv.sections.flatMap((section) => section.items);
  const line = lines.find(({ text }) => selectedText && text.includes(selectedText));
  await openRoute(`/cv/${cv.id}/edit${line ? `?lineId=${line.id}` : ""}`);
  // A phone's multi-line input grows with its text.
  await page.addStyleTag({ content: "textarea { field-sizing: content; }" });
  await waitForText(t("editor.status.saved"));
  return cv;
}

export const scenes: Scenes = {
  async rewrite(context) {
    const { t, pressControl, waitForText, captureScreen } = context;
    await openEditor(context);
    await waitForText(t("editor.score.current"));
    await captureScreen("document");
    await pressControl(WEAK_BULLET);
    await pressControl(t("editor.rewrite.presets.quantified"), "radio");
    await captureScreen("prompt");
    await pressControl(t("editor.rewrite.submit"));
    await waitForText(t("editor.rewrite.accept"));
    await captureScreen("suggestion");
  },

  async fix(context) {
    const { t, pressControl, waitForText, captureScreen } = context;
    await openEditor(context, "enviroment");
    await waitForText(/environment/);
    await captureScreen("selected");
    await pressControl(/environment/);
    await pressControl(t("editor.line.kind"));
    await captureScreen("kind");
    await pressControl(t("common.close"));
    await pressControl(t("common.done"));
    await captureScreen("outdated");
    await pressControl(t("report.outdated.action"));
    await waitForText(t("report.actions.export"));
    await captureScreen("scored");
  },

  async conflict(context) {
    const { api, t, pressControl, fillField, waitForText, captureScreen } = context;
    const cv = await openEditor(context);
    await api.patch(`/cvs/${cv.id}`, { sections: cv.sections.slice(0, -1) });
    await pressControl("Summary");
    await fillField(t("editor.section.input"), "Profile");
    await waitForText(t("editor.conflict.message"));
    await captureScreen("banner");
    await pressControl(t("editor.conflict.choose"));
    await captureScreen("choice");
  },
};
