import { screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { createTestUser, fillField, pressControl, renderApp } from "../support";
import { audioDevice, resetAudioDevice } from "./audioDevice";
import { recordAnswer } from "./support";

beforeEach(resetAudioDevice);

it("acceptance 8: a denied microphone shows the explanation and settings link, and disables Start", async () => {
  audioDevice.hasPermission = false;
  await renderApp({ user: await createTestUser(), route: "/interview/new" });

  await pressControl("Open settings");

  expect(screen.getByText(/Hirelight needs the microphone/)).toBeVisible();
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
});

it("acceptance 9: a 3-question interview by taps shows results, then one progress point", async () => {
  await renderApp({ user: await createTestUser(), route: "/interviews" });
  await pressControl("Start an interview");
  await fillField("Role title", "Nurse");
  await pressControl("Decrease: Number of questions");
  await pressControl("Decrease: Number of questions");
  await pressControl("Start");

  for (const submitLabel of ["Submit answer", "Submit answer", "Submit and see results"]) {
    await recordAnswer();
    await pressControl(submitLabel);
  }

  for (const name of ["Overall", "Confidence", "Relevance", "Clarity", "Delivery"]) {
    expect(await screen.findByRole("progressbar", { name })).toHaveAccessibilityValue({
      text: /^\d+ out of 100/,
    });
  }
  expect(screen.getAllByText(/^You open with a concrete problem/)).toHaveLength(3);
  expect(screen.getAllByText("A stronger answer")).toHaveLength(3);
  await pressControl("Back");
  expect(
    await screen.findByRole("image", { name: /^Chart of Overall for 1 interview\./ }),
  ).toBeVisible();
  expect(screen.getAllByTestId("progress-point")).toHaveLength(1);
});
