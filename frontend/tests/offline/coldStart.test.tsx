import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { createLetterForJob, saveJobs } from "../jobs/support";
import { createCv, createTestUser, device, pressControl, renderApp } from "../support";
import { abandonRequests } from "../support/network";
import { createApplication } from "../tracker/support";

let user;
let cv;
let letter;
let storageRows;

beforeAll(async () => {
  user = await createTestUser();
  cv = await createCv(user, { title: "Backend CV" });
  letter = await createLetterForJob(user, cv, "sample-1");
  await saveJobs(user, ["sample-1"]);
  await createApplication(user, { notes: "Referred by Sam" });
});

/** Returns the device storage after an online launch that opens none of the saved items. */
async function downloadSavedItems() {
  await renderApp({ user, route: "/interviews" });
  await waitFor(async () => {
    const storageKeys = (await AsyncStorage.getAllKeys()).join();
    for (const keyPart of ['"report"', letter.id, "shortlist", "applications"]) {
      expect(storageKeys).toContain(keyPart);
    }
  });
  abandonRequests();
  await screen.unmountAsync();
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

beforeEach(async () => {
  storageRows ??= await downloadSavedItems();
  await AsyncStorage.multiSet(storageRows);
  device.hasNetwork = false;
});

it("shows a CV's report", async () => {
  await renderApp({ user });

  await pressControl(/^Backend CV,/);

  expect(await screen.findByRole("progressbar", { name: "ATS score" })).toBeOnTheScreen();
});

it("shows a CV's text", async () => {
  await renderApp({ user, route: `/cv/${cv.id}/text` });

  expect(await screen.findByText("Maya Lindqvist")).toBeOnTheScreen();
});

it("shows a letter", async () => {
  await renderApp({ user, route: `/letter/${letter.id}` });

  expect((await screen.findByLabelText("Your letter")).props.value).toBe(letter.body);
});

it("shows the shortlist's skill gaps", async () => {
  await renderApp({ user, route: "/jobs" });

  await pressControl("Open shortlist");

  expect(await screen.findByRole("progressbar", { name: "Kubernetes" })).toBeOnTheScreen();
});

it("shows a saved job's description", async () => {
  await renderApp({ user, route: "/jobs" });
  await pressControl("Shortlist", "tab");

  await pressControl(/^Senior Backend Engineer, Fernway/);

  expect(await screen.findByText(/^Fernway runs the booking system/)).toBeOnTheScreen();
});

it("shows an application's notes", async () => {
  await renderApp({ user, route: "/tracker" });

  await pressControl(/^Analyst, Acme/);

  expect(await screen.findByDisplayValue("Referred by Sam")).toBeOnTheScreen();
});

it("disables job search", async () => {
  await renderApp({ user, route: "/jobs" });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText("Keywords")).toBeDisabled();
  expect(screen.getByLabelText("Filters")).toBeDisabled();
});

it("adds a saved job to the tracker", async () => {
  await renderApp({ user, route: "/job/sample-1" });
  await pressControl("Add to tracker");

  await pressControl("Save");

  expect(await screen.findByText("Waiting to sync")).toBeOnTheScreen();
});
