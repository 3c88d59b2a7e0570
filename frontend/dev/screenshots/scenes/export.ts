import type { Page } from "playwright-core";

import type { Cv } from "../../../src/api/cvs";
import { renderCvHtml } from "../../../src/templates/cv";
import { TEMPLATE_IDS, type TemplateId } from "../../../src/templates/styles";
import { createSampleCv } from "../sampleData";
import type { Scenes } from "../sceneContext";

const A4_WIDTH_PIXELS = 793;

/** The web build of WebView shows only a notice. Covers each notice with its document, in order. */
async function drawWebViews(page: Page, cv: Cv, templateIds: TemplateId[]): Promise<void> {
  // `openPhonePage` sets the interface direction on the root of every frame; the sample is English.
  const documents = templateIds.map((id) =>
    renderCvHtml(cv, id, { paperSize: "a4" }).replace("<body>", '<body dir="ltr">'),
  );
  const notices = page.getByText("React Native WebView does not support this platform.");
  await notices.nth(documents.length - 1).waitFor({ state: "attached" });
  await notices.locator("../..").evaluateAll(
    (containers, { documents, width }) => {
      for (const [index, container] of containers.entries()) {
        const scale = container.clientWidth / width;
        const frame = Object.assign(document.createElement("iframe"), { srcdoc: documents[index] });
        frame.style.cssText = `position: absolute; left: 0; border: 0; width: ${width}px;
          height: ${100 / scale}%; scale: ${scale}; transform-origin: 0 0`;
        container.append(frame);
      }
    },
    { documents, width: A4_WIDTH_PIXELS },
  );
}

export const scenes: Scenes = {
  async templates({ page, api, t, signIn, openRoute, pressControl, captureScreen }) {
    await signIn();
    const cv = await createSampleCv(api);
    await openRoute(`/cv/${cv.id}/export`);
    await pressControl(t("export.templates.modern"), "radio");
    await drawWebViews(page, cv, [...TEMPLATE_IDS, "modern"]);
    await captureScreen();
    await pressControl(t("export.preview.open"));
    await drawWebViews(page, cv, [...TEMPLATE_IDS, "modern", "modern"]);
    await captureScreen("preview");
  },

  async placeholder({ page, api, t, signIn, openRoute, pressControl, captureScreen }) {
    await signIn();
    const { id, sections, revision } = await createSampleCv(api);
    const { data: cv } = await api.patch<Cv>(`/cvs/${id}`, {
      sections: JSON.parse(JSON.stringify(sections).replace("38%", "[?]%")),
      baseRevision: revision,
    });
    await openRoute(`/cv/${id}/export`);
    await drawWebViews(page, cv, [...TEMPLATE_IDS, "classic"]);
    await captureScreen();
    await pressControl(t("export.share"));
    await captureScreen("confirmation");
  },
};
