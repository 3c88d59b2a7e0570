import { screen, waitFor } from "@testing-library/react-native";

import { createUserWithCv } from "../cvs/support";
import {
  dropNextResponse,
  failNextRequest,
  fillField,
  getRequests,
  holdNextRequest,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
  setOnline,
  setServerReachable,
} from "../support";
import {
  editJobTitle,
  editOnOtherDevice,
  fetchCv,
  JOB_TITLE,
  listTexts,
  openEditor,
  SAVE_ROUTE,
  waitForSavedCv,
  waitForSavedText,
} from "./support";

let user;
let cv;

beforeEach(async () => {
  ({ user, cv } = await createUserWithCv());
  await openEditor(user, cv);
});

async function createConflict() {
  await editOnOtherDevice(user, cv, JOB_TITLE, "Tablet title");
  await editJobTitle("Phone title");
  await screen.findByText(/also changed on another device/);
}

it("saves a failed edit on Retry", async () => {
  failNextRequest(SAVE_ROUTE, { status: 500, code: "server_error" });
  await editJobTitle("Staff Engineer");

  await pressControl("Retry");

  expect(listTexts(await waitForSavedCv(user, cv))).toContain("Staff Engineer");
});

it("shows an offline edit after a restart", async () => {
  await setOnline(false);
  await editJobTitle("Staff Engineer");

  await restartApp({ route: `/cv/${cv.id}/edit` });

  expect(await screen.findByText("Staff Engineer")).toBeOnTheScreen();
  expect(await screen.findByText("Saved on this phone")).toBeOnTheScreen();
});

it("sends an offline edit on reconnection, without the editor being reopened", async () => {
  await setOnline(false);
  await editJobTitle("Staff Engineer");
  await restartApp();
  await screen.findByText(/No connection/);

  await setOnline(true);

  await waitForSavedText(user, cv, "Staff Engineer");
});

it("sends a later edit only after the pending save has returned", async () => {
  const releaseSave = holdNextRequest(SAVE_ROUTE);
  await editJobTitle("Staff");
  await waitFor(() => expect(getRequests(SAVE_ROUTE)).toHaveLength(1));
  await fillField("Line text", "Staff Engineer");
  await setAppState("background");

  releaseSave();

  await screen.findByText("Saved");
  const baseRevisions = getRequests(SAVE_ROUTE).map(({ body }) => body.baseRevision);
  expect(baseRevisions).toEqual([cv.revision, cv.revision + 1]);
});

it("does not conflict with its own save after a lost response and a restart", async () => {
  dropNextResponse(SAVE_ROUTE);
  await editJobTitle("Staff");
  await screen.findByText("Saved on this phone");
  setServerReachable(false);
  await fillField("Line text", "Staff Engineer");
  await screen.unmountAsync();
  setServerReachable(true);

  await renderApp();

  await waitForSavedText(user, cv, "Staff Engineer");
});

it("overwrites nothing when another device has saved first", async () => {
  await createConflict();

  expect(listTexts(await fetchCv(user, cv))).toContain("Tablet title");
  expect(screen.getByDisplayValue("Phone title")).toBeOnTheScreen();
});

it("shows the other device's differing line in a conflict", async () => {
  await createConflict();

  await pressControl("Choose a version");

  expect(await screen.findByText("Tablet title")).toBeOnTheScreen();
});

it.each([
  ["Keep my version", "Phone title"],
  ["Use the other version", "Tablet title"],
])("resolves a conflict with %s", async (choice, expectedText) => {
  await createConflict();
  await pressControl("Choose a version");

  await pressControl(choice);

  expect(listTexts(await waitForSavedCv(user, cv))).toContain(expectedText);
  expect(screen.getByDisplayValue(expectedText)).toBeOnTheScreen();
});

it("says so when the edited CV was deleted on another device", async () => {
  await pressControl(JOB_TITLE);
  await user.api.delete(`/cvs/${cv.id}`);

  await fillField("Line text", "Staff Engineer");

  expect(await screen.findByText("This is no longer available")).toBeOnTheScreen();
});
