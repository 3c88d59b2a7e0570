import { createSampleCv, SAMPLE_JOB_POST } from "../sampleData";
import type { Scenes } from "../sceneContext";

export const scenes: Scenes = {
  async job({ api, t, signIn, openRoute, pressControl, fillField, waitForText, captureScreen }) {
    await signIn();
    await createSampleCv(api);
    await openRoute("/match");
    await pressControl(t("match.form.submit"));
    await captureScreen("invalid");
    await fillField(t("match.form.text"), SAMPLE_JOB_POST.text);
    await fillField(t("match.form.title"), SAMPLE_JOB_POST.title);
    await fillField(t("match.form.company"), SAMPLE_JOB_POST.company);
    await captureScreen("form");
    await pressControl(t("match.form.submit"));
    await waitForText(t("match.result.missing.title"));
    await captureScreen("result");
  },
};
