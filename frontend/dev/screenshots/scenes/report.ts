import { createSampleCv } from "../sampleData";
import type { Scenes } from "../sceneContext";

export const scenes: Scenes = {
  async score({ page, api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    const cv = await createSampleCv(api);
    await openRoute(`/cv/${cv.id}`);
    await waitForText(t("report.fixes.title"));
    await captureScreen();
    await pressControl(t("report.role.changeLabel"));
    await captureScreen("roles");
    await pressControl(t("common.close"));
    await page.getByText(t("report.fixes.description")).scrollIntoViewIfNeeded();
    await captureScreen("fixes");
    await pressControl(new RegExp(t("report.atsText.title")));
    await waitForText(t("report.atsText.introduction"));
    await captureScreen("text");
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

  async states({ page, api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    const cv = await createSampleCv(api);
    await page.route("**/cvs/**", () => {});
    await openRoute(`/cv/${cv.id}`);
    await waitForText(t("report.title"));
    await captureScreen("loading");
    await page.route("**/cvs/**", (route) => route.fulfill({ status: 500 }));
    await page.reload();
    await waitForText(t("errors.server_error"));
    await captureScreen("error");
    await page.route("**/cvs/**", (route) => route.abort());
    await page.context().setOffline(true);
    await pressControl(t("common.retry"));
    await waitForText(t("ui.offlineMessage"));
    await captureScreen("offline");
  },
};
