import { screen, waitFor } from "@testing-library/react-native";
import { I18nManager, Platform } from "react-native";

import { createTestUser, device, pressControl, pressHardwareBack, renderApp } from "../support";
import { completeReload, openNewAccount } from "./support";

it.each(["/", "/verify?token=expired", "/unknown"])(
  "hides the splash screen after a launch at %s",
  async (route) => {
    await renderApp({ route });

    await waitFor(() => expect(device.isSplashScreenVisible).toBe(false));
  },
);

it("acceptance 11: an Arabic device gets an Arabic, right-to-left interface", async () => {
  device.languageTags = ["ar-EG"];

  await renderApp({ user: await createTestUser() });
  await completeReload();

  expect(await screen.findByRole("tab", { name: "الحساب" })).toBeVisible();
  expect(screen.getByTestId("layout-root")).toHaveStyle({ direction: "rtl" });
  expect(I18nManager.getConstants().isRTL).toBe(true);
});

it("names the platform's store before an account is deleted", async () => {
  const expectedStore = Platform.select({ ios: "the App Store", android: "Google Play" });
  await openNewAccount();

  await pressControl(/^Delete account/);

  expect(await screen.findByText(new RegExp(`cancel it in ${expectedStore}`))).toBeOnTheScreen();
});

it("closes a sheet with the hardware back button", async () => {
  await openNewAccount();
  await pressControl(/^Delete account/);
  await screen.findByRole("header", { name: "Delete your account?" });

  await pressHardwareBack();

  expect(await screen.findByRole("header", { name: "Account" })).toBeVisible();
});
