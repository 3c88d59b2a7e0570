import { screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";

import { createUserWithCv } from "../cvs/support";
import { editJobTitle, openEditor } from "../editor/support";
import { resetAudioDevice } from "../interviews/audioDevice";
import { listUnsentFiles, recordAnswer, renderSession, UPLOAD_ROUTE } from "../interviews/support";
import {
  createTestUser,
  dropNextResponse,
  failNextRequest,
  findSignInForm,
  pressControl,
  restartApp,
  setOnline,
} from "../support";
import {
  createApplication,
  moveCard,
  openTracker,
  readStoredEdits,
  waitForApplications,
} from "../tracker/support";
import { listStorageKeys, openNewAccount, signOut } from "./support";

const UNAUTHORIZED = { status: 401, code: "not_authenticated" };

async function openAccountWithUnsyncedEdit() {
  const user = await createTestUser();
  await createApplication(user);
  await openTracker(user);
  await setOnline(false);
  await moveCard("Analyst", "Interview");
  await pressControl("Account", "tab");
  return user;
}

async function openAccountWithUnsentRecording() {
  resetAudioDevice();
  const { user } = await renderSession();
  failNextRequest(UPLOAD_ROUTE, "timeout");
  await recordAnswer();
  await screen.findByRole("button", { name: "Retry" });
  await restartApp({ route: "/account" });
  return user;
}

async function waitForEmptyStorage(user) {
  await waitFor(async () => expect(await listStorageKeys(user)).toEqual([]));
}

async function deleteAccount() {
  await pressControl(/^Delete account/);
  await pressControl("Delete my account");
}

describe("sign-out", () => {
  it("warns about an unsynced tracker edit", async () => {
    await openAccountWithUnsyncedEdit();

    await pressControl("Sign out");

    expect(await screen.findByText(/you'll lose: • 1 tracker change$/)).toBeOnTheScreen();
  });

  it("warns about an unsaved draft", async () => {
    const { user, cv } = await createUserWithCv();
    await openEditor(user, cv);
    await setOnline(false);
    await editJobTitle("Staff Engineer");
    await restartApp({ route: "/account" });

    await pressControl("Sign out");

    expect(await screen.findByText(/• Your latest CV or letter edits$/)).toBeOnTheScreen();
  });

  it("warns about an unsent recording", async () => {
    await openAccountWithUnsentRecording();

    await pressControl("Sign out");

    expect(await screen.findByText(/• Interview answers that you recorded/)).toBeOnTheScreen();
  });

  it("keeps unsynced work when the user stays signed in", async () => {
    const user = await openAccountWithUnsyncedEdit();
    await pressControl("Sign out");
    await pressControl("Stay signed in");

    await setOnline(true);

    await waitForApplications(user, [{ stage: "interview" }]);
  });

  it("removes the account's stored values and recordings", async () => {
    const user = await openAccountWithUnsentRecording();
    await pressControl("Sign out");

    await pressControl("Sign out anyway");

    await findSignInForm();
    await waitForEmptyStorage(user);
    expect(listUnsentFiles(user)).toEqual([]);
  });

  it.each(["exports", "DocumentPicker"])("removes the cached files in %s", async (name) => {
    const directory = new Directory(Paths.cache, name);
    directory.create({ idempotent: true });
    const file = new File(directory, "cv.pdf");
    file.write("%PDF");
    await openNewAccount();

    await signOut();

    expect(file.exists).toBe(false);
  });
});

describe("account deletion", () => {
  it("revokes the session on the server", async () => {
    const { user } = await openNewAccount();

    await deleteAccount();

    expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
    await expect(user.api.get("/me")).rejects.toThrow("401");
  });

  it("removes the account's local data", async () => {
    const { user } = await openNewAccount();

    await deleteAccount();

    await findSignInForm();
    await waitForEmptyStorage(user);
  });

  it("removes the local data when the response was lost", async () => {
    const user = await openAccountWithUnsentRecording();
    dropNextResponse("DELETE /me");

    await deleteAccount();

    await findSignInForm();
    await waitForEmptyStorage(user);
  });

  it("keeps unsynced work when the session expires after a deletion failed offline", async () => {
    const user = await openAccountWithUnsyncedEdit();
    await deleteAccount();
    await screen.findByText(/^You're offline\. Check your/);
    failNextRequest(/^PATCH \/applications/, UNAUTHORIZED);
    failNextRequest("POST /auth/refresh", UNAUTHORIZED);

    await setOnline(true);

    await findSignInForm();
    expect(await readStoredEdits(user)).toHaveLength(1);
  });

  it("keeps the account and explains a failure offline", async () => {
    const { user } = await openNewAccount();
    await setOnline(false);

    await deleteAccount();

    expect(await screen.findByText(/^You're offline\. Check your/)).toBeOnTheScreen();
    expect((await user.api.get("/me")).status).toBe(200);
  });
});
