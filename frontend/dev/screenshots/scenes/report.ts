import { createSampleCv } from "../sampleData";
import type { Scenes } from "../sceneContext";

export const scenes: Scenes = {
  async score({ api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    const cv = await createSampleCv(api);
    await openRoute(`/cv/${cv.id}`);
    await waitForText(t("report.fixes.title"));
    await captureScreen();
    await pressControl(t("report.role.changeLabel"));
    await captureScreen("roles");
  },

  async outdated({ api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    const { id, sections } = await createSampleCv(api);
    await api.patch(`/cvs/${id}`, {
      sections: sections.filter(({ kind }) => kind === "experience"),
    });
    await openRoute(`/cv/${id}`);
    await waitForText(t("report.outdated.title"));
    await captureScreen();
    await pressControl(t("report.outdated.action"));
    await waitForText(t("fixes.missing_email"));
    await captureScreen("rescored");
  },

  async text({ api, t, signIn, openRoute, waitForText, captureScreen }) {
    await signIn();
    const cv = await createSampleCv(api);
    await openRoute(`/cv/${cv.id}/text`);
    await waitForText(t("report.atsText.introduction"));
    await captureScreen();
  },
};
