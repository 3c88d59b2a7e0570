import { screen, waitFor } from "@testing-library/react-native";

import { waitForSharedFile } from "../export/support";
import {
  createCv,
  dropNextResponse,
  fetchUsage,
  fillField,
  getRequests,
  holdNextRequest,
  modifyNextResponse,
  pressControl,
  pressHardwareBack,
  renderApp,
  restartApp,
  setOnline,
} from "../support";
import { waitForApplications } from "../tracker/support";
import { arrangeLetter, fetchLetters } from "./support";

const EDITED_BODY = "Dear Sam,\n\nHere is my own text.";

async function openLetter() {
  const arrangement = await arrangeLetter();
  const { clipboard } = await renderApp(arrangement);
  await screen.findByLabelText("Your letter");
  return { ...arrangement, clipboard };
}

function waitForStoredLetter(user, expectedFields) {
  return waitFor(async () => expect(await fetchLetters(user)).toMatchObject([expectedFields]));
}

async function requestFriendlyDraft() {
  await pressControl("Regenerate");
  await pressControl("Friendly", "radio");
  await screen.findByRole("radio", { name: "Friendly", checked: true });
  await pressControl("Write a new draft");
}

describe("editing", () => {
  it("saves the text automatically", async () => {
    const { user } = await openLetter();

    await fillField("Your letter", EDITED_BODY);

    await waitForStoredLetter(user, { body: EDITED_BODY });
  });

  it("sends an offline edit after a restart, without opening the letter", async () => {
    const { user } = await openLetter();
    await setOnline(false);
    await fillField("Your letter", EDITED_BODY);
    await restartApp({ route: "/cvs" });

    await setOnline(true);

    await waitForStoredLetter(user, { body: EDITED_BODY });
  });

  it("does not overwrite an edit from another device", async () => {
    const { user, letter } = await openLetter();
    await setOnline(false);
    await fillField("Your letter", EDITED_BODY);
    await user.api.patch(`/cover-letters/${letter.id}`, { body: "From the tablet" });

    await setOnline(true);

    expect(await screen.findByRole("button", { name: "Choose a version" })).toBeOnTheScreen();
    expect(await fetchLetters(user)).toMatchObject([{ body: "From the tablet" }]);
  });

  it("saves contact details without blank lines", async () => {
    const { user } = await openLetter();
    await pressControl(/^Your details/);

    await fillField("Contact details", " 1 Quay Street \n\nBristol\n");

    await waitForStoredLetter(user, { contactLines: ["1 Quay Street", "Bristol"] });
  });

  it("puts unsaved edits in the PDF", async () => {
    await openLetter();
    await setOnline(false);
    await fillField("Your letter", EDITED_BODY);

    await pressControl("Share PDF");

    expect((await waitForSharedFile()).content.toString()).toContain("Here is my own text.");
  });

  it("warns about an unfilled placeholder", async () => {
    await openLetter();

    await fillField("Your letter", "I cut costs by [?]%.");

    expect(await screen.findByText(/^Replace \[\?\] with your own figure/)).toBeOnTheScreen();
  });
});

describe("Regenerate", () => {
  it("replaces an unedited draft without asking, and counts one letter", async () => {
    const { user } = await openLetter();

    await requestFriendlyDraft();

    expect(await screen.findByDisplayValue(/^Hello,/)).toBeOnTheScreen();
    expect(await fetchUsage(user, "coverLetters")).toEqual({ used: 2, limit: 15 });
  });

  it("replaces an edited draft after confirmation", async () => {
    await openLetter();
    await fillField("Your letter", EDITED_BODY);
    await requestFriendlyDraft();

    await pressControl("Replace the letter");

    expect(await screen.findByDisplayValue(/^Hello,/)).toBeOnTheScreen();
  });

  it("keeps an edited draft when the user cancels", async () => {
    const { user } = await openLetter();
    await fillField("Your letter", EDITED_BODY);
    await requestFriendlyDraft();

    await pressControl("Cancel");

    await screen.findByRole("button", { name: "Write a new draft", disabled: false });
    expect(getRequests(/regenerate/)).toEqual([]);
    expect(await fetchLetters(user)).toMatchObject([{ body: EDITED_BODY }]);
  });

  it("counts once when Retry follows a lost response", async () => {
    const { user } = await openLetter();
    dropNextResponse(/regenerate/);
    await requestFriendlyDraft();

    await pressControl("Retry");

    expect(await screen.findByDisplayValue(/^Hello,/)).toBeOnTheScreen();
    expect(await fetchUsage(user, "coverLetters")).toEqual({ used: 2, limit: 15 });
  });

  it("reports a conflict that arrives after its sheet has closed", async () => {
    const { user, letter } = await openLetter();
    const releaseRequest = holdNextRequest(/regenerate/);
    await requestFriendlyDraft();
    await pressHardwareBack();
    await screen.findByText("Writing a new draft…");
    await user.api.patch(`/cover-letters/${letter.id}`, { body: "From the tablet" });

    releaseRequest();

    expect(await screen.findByText(/changed on another device/)).toBeOnTheScreen();
  });

  it("shows the new draft's fact warnings", async () => {
    await openLetter();
    // The fake provider invents no skill.
    const warnings = [{ key: "unsupported_skill", value: "Kubernetes" }];
    modifyNextResponse(/regenerate/, (letter) => ({ ...letter, warnings }));

    await requestFriendlyDraft();

    expect(await screen.findByText(/Kubernetes/)).toBeOnTheScreen();
  });

  it("uses another CV after the letter's CV is deleted", async () => {
    const { user, cv, route } = await arrangeLetter();
    const otherCv = await createCv(user, { title: "Other CV" });
    await user.api.delete(`/cvs/${cv.id}`);
    await renderApp({ user, route });
    await pressControl("Regenerate");
    await pressControl("CV");
    await pressControl(/^Other CV/, "radio");

    await pressControl("Write a new draft");

    await waitForStoredLetter(user, { cvId: otherCv.id });
  });
});

it("opens a letter offline that was never opened on this device", async () => {
  const { user, route } = await arrangeLetter();
  await renderApp({ user, route: "/cvs" });
  await pressControl("Cover letters", "tab");
  await screen.findByText("Platform Engineer");
  await setOnline(false);

  await restartApp({ route });

  expect(await screen.findByLabelText("Your letter")).toHaveDisplayValue(/^Dear Hiring Manager,/);
});

it("adds its job to the tracker with the letter and its CV", async () => {
  const { user, letter, cv } = await openLetter();
  await pressControl("Add to tracker");

  await pressControl("Save");

  await waitForApplications(user, [
    { company: "Brightwave", coverLetterId: letter.id, cvId: cv.id },
  ]);
});

it("copies the letter's text", async () => {
  const { letter, clipboard } = await openLetter();

  await pressControl("Copy text");

  expect(await screen.findByText("Letter copied")).toBeOnTheScreen();
  expect(clipboard.copyText).toHaveBeenCalledWith(letter.body);
});

it("deletes a letter after confirmation", async () => {
  const { user } = await openLetter();
  await pressControl("More options");
  await pressControl("Delete");

  await pressControl("Delete letter");

  await pressControl("Cover letters", "tab");
  expect(await screen.findByText("No cover letters yet")).toBeOnTheScreen();
  expect(await fetchLetters(user)).toEqual([]);
});
