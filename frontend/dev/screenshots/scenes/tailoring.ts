import { createSampleCv, createSampleMatch } from "../sampleData";
import type { Scenes } from "../sceneContext";

export const scenes: Scenes = {
  async version({ page, api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    const cv = await createSampleCv(api);
    const match = await createSampleMatch(api, cv.id);
    await openRoute(`/tailor?matchId=${match.id}`);
    await pressControl("Kubernetes", "checkbox");
    await pressControl("Terraform", "checkbox");
    await captureScreen("keywords");
    await pressControl(t("tailoring.create"));
    await waitForText(t("tailoring.changes.title"));
    await captureScreen("changes");
    await page.getByText(t("tailoring.changes.revert"), { exact: true }).nth(2).click();
    await waitForText(t("tailoring.changes.reverted"));
    await captureScreen("reverted");
  },
};
