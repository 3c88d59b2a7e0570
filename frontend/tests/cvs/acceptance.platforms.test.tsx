import { screen } from "@testing-library/react-native";

import { fetchCv, openEditor, requestRewrite, SUGGESTION, WEAK_BULLET } from "../editor/support";
import {
  createTestUser,
  downloadSampleFile,
  fetchUsage,
  fillField,
  openLink,
  pressControl,
  pressHardwareBack,
  renderApp,
} from "../support";
import { createUserWithCv, findScore, JOB_TEXT, openMenuAction, pickFile } from "./support";

let user;
let cv;

/** Returns the priority of each listed fix, separated by spaces. */
async function findPriorities() {
  const badges = await screen.findAllByText(/^(High|Medium|Low)$/);
  return badges.map((badge) => badge.props.children).join(" ");
}

describe("a new account", () => {
  beforeEach(async () => {
    user = await createTestUser({ tier: "pro", status: "trial" });
    await renderApp({ user });
  });

  it("acceptance 1: shows the empty state and the upload button to a new account", async () => {
    expect(await screen.findByRole("button", { name: "Upload your first CV" })).toBeEnabled();
    expect(screen.getByText("Will your CV pass automated screening?")).toBeOnTheScreen();
  });

  it("acceptance 2: scores a two-page DOCX, lists High fixes first and counts one ATS score", async () => {
    await pickFile(await downloadSampleFile("weak-cv.docx"));

    for (const name of ["ATS score", "Formatting", "Keywords", "Spelling", "Impact"]) {
      expect((await findScore(name)).text).toMatch(/^(100|\d{1,2}) out of 100, grade [A-DF]$/);
    }
    expect(await findPriorities()).toMatch(/^High( High)*( Medium)+( Low)*$/);
    expect(await fetchUsage(user, "atsScores")).toEqual({ used: 1, limit: 40 });
  });

  it("acceptance 3: explains a scanned PDF and counts nothing", async () => {
    await pickFile(await downloadSampleFile("scanned.pdf"));

    expect(
      await screen.findByText(
        "We couldn't read text in this file – upload a text-based PDF or DOCX",
      ),
    ).toBeOnTheScreen();
    expect(await fetchUsage(user, "atsScores")).toEqual({ used: 0, limit: 40 });
  });
});

describe("a saved CV", () => {
  beforeEach(async () => {
    ({ user, cv } = await createUserWithCv());
  });

  it("acceptance 4: shows the match and lists Kubernetes as missing", async () => {
    await renderApp({ user, route: `/cv/${cv.id}` });
    await pressControl("Match to a job");
    await fillField("Job post", JOB_TEXT);

    await pressControl("Check match");

    expect((await findScore("Match")).text).toBe("67%");
    expect(screen.getByLabelText("Missing: Kubernetes")).toBeOnTheScreen();
    expect(screen.getByLabelText("Found: Python")).toBeOnTheScreen();
  });

  it("acceptance 12: removes a deleted CV from the list and makes its report unreachable", async () => {
    await openMenuAction(user, "Delete");

    await pressControl("Delete CV");

    expect(await screen.findByRole("button", { name: "Upload your first CV" })).toBeOnTheScreen();
    await openLink(`/cv/${cv.id}`);
    expect(await screen.findByText("This is no longer available")).toBeOnTheScreen();
    await expect(user.api.get(`/cvs/${cv.id}/report`)).rejects.toThrow("404");
  });

  it("keeps the CV when the back button closes the confirmation", async () => {
    await openMenuAction(user, "Delete");
    await screen.findByText("Delete this CV?");

    await pressHardwareBack();

    expect(await screen.findByRole("button", { name: /^My CV, \d+ out of 100/ })).toBeOnTheScreen();
    expect(screen.queryByText("Delete this CV?")).toBeNull();
  });
});

describe("a rewrite", () => {
  beforeEach(async () => {
    ({ user, cv } = await createUserWithCv());
    await openEditor(user, cv);
    await pressControl(WEAK_BULLET);
  });

  it("acceptance 5: Accept updates the line and counts one optimization", async () => {
    await requestRewrite();

    await pressControl("Accept");

    expect(await screen.findByText("Line updated")).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: SUGGESTION })).toBeOnTheScreen();
    expect((await fetchUsage(user, "optimizations")).used).toBe(1);
  });

  it("acceptance 5: Discard leaves the text unchanged", async () => {
    await requestRewrite();

    await pressControl("Discard");

    expect(await screen.findByRole("button", { name: WEAK_BULLET })).toBeOnTheScreen();
    expect((await fetchCv(user, cv)).sections).toEqual(cv.sections);
  });

  it("keeps the suggestion when the back button closes the sheet", async () => {
    await requestRewrite();
    await screen.findByText(SUGGESTION);
    await pressHardwareBack();

    await pressControl(WEAK_BULLET);

    expect(await screen.findByText(SUGGESTION)).toBeOnTheScreen();
  });
});
