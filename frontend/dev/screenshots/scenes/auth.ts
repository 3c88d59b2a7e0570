import { randomInt } from "node:crypto";

import type { Route } from "playwright-core";

import type { Scenes } from "../sceneContext";
import { API_HOSTNAME } from "../webExport";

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

  async accountSwitch({ t, signIn, openRoute, waitForText, captureScreen }) {
    await signIn();
    await openRoute("/verify?token=unused");
    await waitForText(t("auth.link.signedInTitle"));
    await captureScreen();
  },

  async plansFailure({ page, t, signIn, openRoute, waitForText, captureScreen }) {
    await signIn({ tier: "none" });
    const plansRequest = new Promise<Route>((resolve) => {
      void page.route(`http://${API_HOSTNAME}/plans`, resolve);
    });
    await openRoute("/plans");
    await waitForText(t("billing.picker.title"));
    await captureScreen("loading");
    await (await plansRequest).fulfill({ status: 503, json: { code: "service_unavailable" } });
    await waitForText(t("common.retry"));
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
