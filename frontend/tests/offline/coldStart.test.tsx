import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import {
  createCv,
  createTestUser,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from "../support";
import { createApplication } from "../tracker/support";

let user;
let cv;
let letter;

beforeAll(async () => {
  user = await createTestUser();
  cv = await createCv(user, { title: "Backend CV" });
  const { data: jobDescription } = await user.api.post("/job-descriptions/from-posting", {
    externalId: "sample-1",
  });
  ({ data: letter } = await user.api.post("/cover-letters", {
    id: randomUUID(),
    cvId: cv.id,
    jobDescriptionId: jobDescription.id,
    tone: "formal",
    length: "short",
  }));
  await user.api.post("/saved-jobs", { externalId: "sample-1" });
  await createApplication(user, { notes: "Referred by Sam" });
});

// The first launch opens none of the saved items. It only waits for their background download.
beforeEach(async () => {
  await renderApp({ user, route: "/interviews" });
  await waitFor(async () => {
    const storageKeys = (await AsyncStorage.getAllKeys()).join();
    for (const keyPart of ['"report"', letter.id, "shortlist", "applications"]) {
      expect(storageKeys).toContain(keyPart);
    }
  });
  await setOnline(false);
});

it("shows a CV's report", async () => {
  await restartApp();

  await pressControl(/^Backend CV,/);

  expect(await screen.findByRole("progressbar", { name: "ATS score" })).toBeOnTheScreen();
});

it("shows a CV's text", async () => {
  await restartApp({ route: `/cv/${cv.id}/text` });

  expect(await screen.findByText("Maya Lindqvist")).toBeOnTheScreen();
});

it("shows a letter", async () => {
  await restartApp({ route: `/letter/${letter.id}` });

  expect((await screen.findByLabelText("Your letter")).props.value).toBe(letter.body);
});

it("shows the shortlist's skill gaps", async () => {
  await restartApp({ route: "/jobs" });

  await pressControl("Open shortlist");

  expect(await screen.findByRole("progressbar", { name: "Kubernetes" })).toBeOnTheScreen();
});

it("shows a saved job's description", async () => {
  await restartApp({ route: "/jobs" });
  await pressControl("Shortlist", "tab");

  await pressControl(/^Senior Backend Engineer, Fernway/);

  expect(await screen.findByText(/^Fernway runs the booking system/)).toBeOnTheScreen();
});

it("shows an application's notes", async () => {
  await restartApp({ route: "/tracker" });

  await pressControl(/^Analyst, Acme/);

  expect(await screen.findByDisplayValue("Referred by Sam")).toBeOnTheScreen();
});

it("disables job search", async () => {
  await restartApp({ route: "/jobs" });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText("Keywords")).toBeDisabled();
  expect(screen.getByLabelText("Filters")).toBeDisabled();
});

it("adds a saved job to the tracker", async () => {
  await restartApp({ route: "/job/sample-1" });
  await pressControl("Add to tracker");

  await pressControl("Save");

  expect(await screen.findByText("Waiting to sync")).toBeOnTheScreen();
});
