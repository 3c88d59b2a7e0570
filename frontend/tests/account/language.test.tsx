import { screen, waitFor } from "@testing-library/react-native";
import { I18nManager } from "react-native";

import { i18n } from "@/locales/i18n";

import { createUserWithCv } from "../cvs/support";
import { editJobTitle, openEditor, waitForSavedText } from "../editor/support";
import {
  createTestEmail,
  createTestUser,
  device,
  fillField,
  findSignInForm,
  getRequests,
  holdNextRequest,
  openLink,
  pressControl,
  renderApp,
  requestLinkRoute,
  restartApp,
  setOnline,
  waitForServerState,
} from "../support";
import { completeReload, openAccount, openNewAccount, signOut } from "./support";

const ACCOUNT_TAB = { en: "Account", de: "Konto", ar: "الحساب" };

const findTab = (name: string) => screen.findByRole("tab", { name });

async function chooseLanguage(name: string | RegExp) {
  await pressControl(/, (English|Deutsch|العربية)$/);
  await pressControl(name, "radio");
}

async function chooseGerman() {
  await chooseLanguage("Deutsch");
  await findTab(ACCOUNT_TAB.de);
}

/** The device option is the only one with a description, which names the device language. */
const chooseDeviceLanguage = () => chooseLanguage(/, English$/);

async function signIn(email: string) {
  await openLink(await requestLinkRoute(email));
}

describe("device language", () => {
  it("applies before sign-in, also to the login e-mail", async () => {
    device.languageTags = ["de-DE"];
    await renderApp();
    await fillField(i18n.t("auth.signIn.emailLabel", { lng: "de" }), createTestEmail());

    await pressControl(i18n.t("auth.signIn.submit", { lng: "de" }));

    await waitFor(() => expect(getRequests("POST /auth/link")[0].body.language).toBe("de"));
  });

  it.each([
    [["sv-SE", "de-AT"], ACCOUNT_TAB.de],
    [["he-IL"], ACCOUNT_TAB.en],
  ])("is the first supported one of %j", async (languageTags, expectedName) => {
    device.languageTags = languageTags;

    await openNewAccount();

    expect(await findTab(expectedName)).toBeVisible();
    expect(device.reloadCount).toBe(0);
  });

  it("is stored on the user without counting as a choice", async () => {
    device.languageTags = ["de-DE"];

    const { user } = await openNewAccount();

    await waitForServerState(user, "/me", { language: "de", hasChosenLanguage: false });
  });
});

describe("chosen language", () => {
  it("is stored on the user", async () => {
    const { user } = await openNewAccount();

    await chooseGerman();

    await waitForServerState(user, "/me", { language: "de", hasChosenLanguage: true });
  });

  it("survives a restart offline", async () => {
    await openNewAccount();
    await setOnline(false);
    await chooseGerman();

    await restartApp();

    expect(await findTab(ACCOUNT_TAB.de)).toBeVisible();
  });

  it("reaches the server at the next launch when it was chosen offline", async () => {
    const { user } = await openNewAccount();
    await setOnline(false);
    await chooseGerman();
    device.hasNetwork = true;

    await restartApp();

    await waitForServerState(user, "/me", { language: "de", hasChosenLanguage: true });
    expect(await findTab(ACCOUNT_TAB.de)).toBeVisible();
  });

  it("follows the user to a new device", async () => {
    const user = await createTestUser();
    await user.api.patch("/me", { language: "de", hasChosenLanguage: true });
    await renderApp();
    await findSignInForm();

    await signIn(user.email);

    expect(await findTab(ACCOUNT_TAB.de)).toBeVisible();
  });

  it("is undone by Use device language", async () => {
    const user = await createTestUser();
    await user.api.patch("/me", { language: "de", hasChosenLanguage: true });
    await openAccount(user);
    await findTab(ACCOUNT_TAB.de);

    await chooseDeviceLanguage();

    expect(await findTab(ACCOUNT_TAB.en)).toBeVisible();
    await waitForServerState(user, "/me", { language: "en", hasChosenLanguage: false });
  });

  it("is sent after the slow request of an earlier choice", async () => {
    const { user } = await openNewAccount();
    const releaseRequest = holdNextRequest("PATCH /me");
    await chooseGerman();
    await chooseLanguage("Español");
    expect(getRequests("PATCH /me")).toHaveLength(1);

    releaseRequest();

    await waitForServerState(user, "/me", { language: "es" });
  });

  it("does not pass to another existing account", async () => {
    await openNewAccount();
    await chooseGerman();
    await signOut();

    await signIn((await createTestUser()).email);

    expect(await findTab(ACCOUNT_TAB.en)).toBeVisible();
  });

  it("is kept by a user who signs up in it", async () => {
    await openNewAccount();
    await chooseGerman();
    await signOut();
    const email = createTestEmail();

    await signIn(email);

    await screen.findAllByRole("radio");
    const user = await createTestUser({ email });
    await waitForServerState(user, "/me", { language: "de", hasChosenLanguage: true });
  });
});

describe("change of direction", () => {
  it("reloads once from right-to-left to left-to-right", async () => {
    Object.assign(device, { languageTags: ["ar-EG"], isRtlForced: true });
    await openNewAccount();
    await chooseLanguage("English");

    await pressControl(i18n.t("account.language.restart"));
    await completeReload();

    expect(await findTab(ACCOUNT_TAB.en)).toBeVisible();
    expect(I18nManager.getConstants().isRTL).toBe(false);
    expect(device.reloadCount).toBe(1);
  });

  it("changes nothing when the restart is cancelled", async () => {
    await openNewAccount();
    await chooseLanguage("العربية");

    await pressControl("Cancel");

    expect(await screen.findByRole("button", { name: "Language, English" })).toBeVisible();
    expect(device.reloadCount).toBe(0);
  });

  it("keeps an unsaved draft", async () => {
    const { user, cv } = await createUserWithCv();
    await openEditor(user, cv);
    await setOnline(false);
    await editJobTitle("Staff Engineer");
    await openLink("/account");
    await chooseLanguage("العربية");

    await pressControl("Switch and restart");
    await completeReload();

    await setOnline(true);
    await waitForSavedText(user, cv, "Staff Engineer");
  });

  it("does not reload again when the host resets the direction", async () => {
    device.languageTags = ["ar-EG"];
    await openNewAccount();
    device.isRtlForced = false;

    await restartApp();

    expect(await findTab(ACCOUNT_TAB.ar)).toBeVisible();
    expect(device.reloadCount).toBe(1);
  });
});
