import type { Tailoring } from "@/api/tailoring";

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

    // The fake provider always changes a line, so the response is replaced.
    const versionId = page.url().split("/").at(-2);
    const { data: tailoring } = await api.get<Tailoring>(`/tailored-cvs/${versionId}`);
    const json: Tailoring = {
      ...tailoring,
      matchPercentAfter: tailoring.matchPercentBefore,
      changes: [],
      warnings: [{ key: "unsupported_skill", value: "Kafka" }],
    };
    await page.route("**/tailored-cvs/*", (route) => route.fulfill({ json }));
    await page.reload();
    await page.getByText(t("tailoring.changes.none")).scrollIntoViewIfNeeded();
    await captureScreen("unchanged");
  },
};
