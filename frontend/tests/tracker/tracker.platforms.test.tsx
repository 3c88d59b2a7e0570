import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
  createTestUser,
  fillField,
  pressControl,
  pressHardwareBack,
  renderApp,
  setOnline,
} from "../support";
import {
  createApplication,
  fetchApplications,
  findCard,
  moveCard,
  openApplication,
  openTracker,
  waitForApplications,
} from "./support";

let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function pickDate(label: string, date: Date) {
  await pressControl(label);
  if (Platform.OS === "android") {
    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await act(async () => onValueChange({}, date));
  } else {
    await fireEventAsync(screen.getByTestId("date-picker"), "valueChange", {}, date);
    await pressControl("Done");
  }
}

it("acceptance 10: shows an offline move at once and syncs it after reconnecting", async () => {
  await createApplication(user);
  await openTracker(user);
  await setOnline(false);
  await moveCard("Analyst", "Interview");
  expect(screen.getByLabelText(/^Analyst, Acme, Interview,.*Waiting to sync$/)).toBeOnTheScreen();
  expect(await fetchApplications(user)).toMatchObject([{ stage: "applied" }]);

  await setOnline(true);

  await waitForApplications(user, [{ stage: "interview" }]);
});

it("moves a card with only taps on labelled controls", async () => {
  await createApplication(user);
  await renderApp({ user });
  await pressControl("Tracker", "tab");

  await moveCard("Analyst", "Offer");

  expect(await findCard("Analyst, Acme, Offer")).toBeOnTheScreen();
  await waitForApplications(user, [{ stage: "offer" }]);
});

it("stores the local day that was picked", async () => {
  await renderApp({ user, route: "/application/new?title=Analyst&company=Acme" });
  await pickDate("Date applied", new Date(2026, 1, 14, 23, 30));

  await pressControl("Save");

  expect(await screen.findByText("Applied 14 Feb 2026")).toBeOnTheScreen();
  await waitForApplications(user, [{ appliedAt: "2026-02-14" }]);
});

it("asks before the hardware back button discards notes", async () => {
  await openApplication(user);
  await fillField("Notes", "Ask about the team");

  await pressHardwareBack();

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
