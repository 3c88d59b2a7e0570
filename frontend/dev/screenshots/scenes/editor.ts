import type { Cv } from "@/api/cvs";

import { createSampleCv } from "../sampleData";
import type { SceneContext, Scenes } from "../sceneContext";

const WEAK_BULLET = "Worked on internal tools for the support team";
/** A phone's multi-line input grows with its text. */
const GROWING_INPUT_CSS = "textarea { field-sizing: content; }";

async function openEditor(
  { page, api, t, signIn, openRoute, waitForText }: SceneContext,
  selectedText?: string,
): Promise<Cv> {
  await signIn();
  const cv = await createSampleCv(api);
  const lines = cv.sections.flatMap((section) => section.items);
  const line = lines.find(({ text }) => selectedText && text.includes(selectedText));
  await openRoute(`/cv/${cv.id}/edit${line ? `?lineId=${line.id}` : ""}`);
  await page.addStyleTag({ content: GROWING_INPUT_CSS });
  await waitForText(t("editor.status.saved"));
  return cv;
}

export const scenes: Scenes = {
  async rewrite(context) {
    const { api, t, pressControl, waitForText, captureScreen } = context;
    const cv = await openEditor(context);
    await waitForText(t("editor.score.current"));
    await captureScreen("document");
    await pressControl(WEAK_BULLET);
    await pressControl(t("editor.rewrite.presets.quantified"), "radio");
    await captureScreen("prompt");
    await pressControl(t("editor.rewrite.submit"));
    await waitForText(t("editor.rewrite.accept"));
    await captureScreen("suggestion");
    const sections = JSON.parse(JSON.stringify(cv.sections).replace(WEAK_BULLET, "Built 6 tools"));
    await api.patch(`/cvs/${cv.id}`, { sections });
    await pressControl(t("editor.rewrite.accept"));
    await waitForText(t("errors.line_changed"));
    await captureScreen("line-changed");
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

  async arabic({ page, api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    const cv = await createSampleCv(api);
    const items = Array.from({ length: 300 }, (_, index) => ({
      id: `line-${index}`,
      kind: "bullet",
      text: `طوّرت ${index} خدمة بلغة Python`,
    }));
    const section = { id: "section", heading: "الخبرة", kind: "experience", items };
    await api.patch(`/cvs/${cv.id}`, { sections: [section] });
    const { data: arabicCv } = await api.get<Cv>(`/cvs/${cv.id}`);
    // An edit does not change the language that was detected at upload.
    await page.route(`**/cvs/${cv.id}`, (route) =>
      route.fulfill({ json: { ...arabicCv, language: "ar" } }),
    );
    await openRoute(`/cv/${cv.id}/edit?lineId=line-297`);
    await page.addStyleTag({ content: GROWING_INPUT_CSS });
    await waitForText(t("editor.rewrite.open"));
    await captureScreen("selected");
    await pressControl(t("editor.section.add"));
    await captureScreen("sections");
  },

  async offline(context) {
    const { page, t, pressControl, waitForText, captureScreen } = context;
    await openEditor(context);
    await pressControl("Education");
    await pressControl(t("editor.section.delete"));
    await captureScreen("deleted");
    await pressControl(t("report.outdated.action"));
    await waitForText(t("editor.documentFixes"));
    await page.context().setOffline(true);
    await pressControl("Maya Lindqvist");
    await pressControl(t("editor.line.addLine"));
    await waitForText(t("ui.offlineBanner"));
    await captureScreen("new-line");
    await pressControl(t("common.done"));
    await page.getByText(t("editor.hint")).scrollIntoViewIfNeeded();
    await captureScreen("advice");
  },

  async conflict(context) {
    const { page, api, t, pressControl, fillField, waitForText, captureScreen } = context;
    const cv = await openEditor(context);
    await api.patch(`/cvs/${cv.id}`, { sections: cv.sections.slice(0, -1) });
    await pressControl("Summary");
    await page.route(`**/cvs/${cv.id}`, (route) => route.fulfill({ status: 500 }));
    await fillField(t("editor.section.input"), "Profile");
    await pressControl(t("common.done"));
    await waitForText(t("editor.failure.message"));
    await captureScreen("failed-save");
    await page.unrouteAll();
    await pressControl("Profile");
    await fillField(t("editor.section.input"), "My profile");
    await pressControl(t("common.done"));
    await waitForText(t("editor.conflict.message"));
    await captureScreen("banner");
    await pressControl(t("editor.conflict.choose"));
    await captureScreen("choice");
  },
};
