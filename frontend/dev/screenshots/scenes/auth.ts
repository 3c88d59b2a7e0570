import { randomInt } from "node:crypto";

import type { Scenes } from "../sceneContext";

export const scenes: Scenes = {
  async signIn({ t, openRoute, fillField, pressControl, waitForText, captureScreen }) {
    await openRoute("/sign-in");
    await waitForText(t("auth.signIn.tagline"));
    await captureScreen();
    // The server limits the login links of one address.
    await fillField(t("auth.signIn.emailLabel"), `maya${randomInt(1000)}@example.com`);
    await pressControl(t("auth.signIn.submit"));
    await waitForText(t("auth.code.instructions"));
    await captureScreen("code");
  },

  async expiredLink({ t, openRoute, waitForText, captureScreen }) {
    await openRoute("/verify?token=expired");
    await waitForText(t("errors.link_expired"));
    await captureScreen();
  },

  async plans({ t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn({ tier: "none" });
    await openRoute("/plans");
    await waitForText(t("billing.picker.actions.trial"));
    await captureScreen();
    await pressControl(t("billing.periods.year"), "tab");
    await captureScreen("yearly");
  },
};
