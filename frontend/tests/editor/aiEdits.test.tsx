import { screen, waitFor } from "@testing-library/react-native";

import { createMatch, createUserWithCv, findScore } from "../cvs/support";
import {
  dropNextResponse,
  failNextRequest,
  fetchUsage,
  fillField,
  getRequests,
  openLink,
  pressControl,
  pressHardwareBack,
  renderApp,
  restartApp,
} from "../support";
import {
  editJobTitle,
  editOnOtherDevice,
  fetchCv,
  listTexts,
  MISSPELT_BULLET,
  openEditor,
  requestRewrite,
  SAVE_ROUTE,
  SUGGESTION,
  WEAK_BULLET,
} from "./support";

let user;
let cv;

beforeEach(async () => {
  ({ user, cv } = await createUserWithCv());
});

describe("rewriting", () => {
  beforeEach(async () => {
    await openEditor(user, cv);
    await pressControl(WEAK_BULLET);
  });

  it("replaces a removed figure with the user's own", async () => {
    await requestRewrite("more quantified");
    await screen.findByText(/We removed “25%”/);
    await fillField("Your real figure", "30");

    await pressControl("Accept");

    await screen.findByText("Line updated");
    expect(listTexts(await fetchCv(user, cv))).toContain(
      "Delivered internal tools for the support team, improving results by 30%",
    );
  });

  it("keeps a typed figure when the sheet is closed", async () => {
    await requestRewrite("more quantified");
    await fillField("Your real figure", "30");
    await pressControl("Close");

    await pressControl(WEAK_BULLET);

    expect(await screen.findByLabelText("Your real figure")).toHaveDisplayValue("30");
  });

  it("refuses a prompt of 301 characters without sending it", async () => {
    await fillField("How should it change?", "a".repeat(301));

    await pressControl("Rewrite");

    expect(await screen.findByText(/The character limit is 300/)).toBeOnTheScreen();
    expect(getRequests("POST /rewrites")).toEqual([]);
  });

  it("counts one optimization for a Retry after a lost response", async () => {
    dropNextResponse("POST /rewrites");
    await requestRewrite();

    await pressControl("Retry");

    expect(await screen.findByText(SUGGESTION)).toBeOnTheScreen();
    expect((await fetchUsage(user, "optimizations")).used).toBe(1);
  });

  it("counts one optimization for a request that is repeated in a reopened sheet", async () => {
    dropNextResponse("POST /rewrites");
    await requestRewrite();
    await screen.findByText("Retry");
    await pressHardwareBack();
    await pressControl(WEAK_BULLET);

    await pressControl("Rewrite");

    expect(await screen.findByText(SUGGESTION)).toBeOnTheScreen();
    expect((await fetchUsage(user, "optimizations")).used).toBe(1);
  });

  it("counts a repeated request once when another line was rewritten in between", async () => {
    dropNextResponse("POST /rewrites");
    await requestRewrite();
    await screen.findByText("Retry");
    await pressHardwareBack();
    await pressControl(MISSPELT_BULLET);
    await pressControl("Rewrite");
    await pressControl("Discard");

    await pressControl(WEAK_BULLET);
    await pressControl("Rewrite");

    expect(await screen.findByText(SUGGESTION)).toBeOnTheScreen();
    expect((await fetchUsage(user, "optimizations")).used).toBe(2);
  });

  it("keeps the suggestion after a restart", async () => {
    await requestRewrite();
    await screen.findByText(SUGGESTION);
    await restartApp({ route: `/cv/${cv.id}/edit` });

    await pressControl(WEAK_BULLET);

    expect(await screen.findByText(SUGGESTION)).toBeOnTheScreen();
  });

  it("does not overwrite a line that has changed since the suggestion", async () => {
    await requestRewrite();
    await screen.findByText(SUGGESTION);
    await editOnOtherDevice(user, cv, WEAK_BULLET, "Built 6 support tools");

    await pressControl("Accept");

    expect(await screen.findByText(/This line has changed/)).toBeOnTheScreen();
    expect(listTexts(await fetchCv(user, cv))).toContain("Built 6 support tools");
  });

  it("rewrites the text of an unsaved edit", async () => {
    failNextRequest(SAVE_ROUTE, "timeout");
    await pressControl("Edit it myself");
    await fillField("Line text", "Built support tools");
    await screen.findByText("Not synced");
    await pressControl("Rewrite with AI");

    await requestRewrite();

    expect(await screen.findByText(/^Built support tools, leading the team/)).toBeOnTheScreen();
  });
});

describe("tailoring", () => {
  let route;

  beforeEach(async () => {
    const match = await createMatch(user, cv);
    route = `/tailor?matchId=${match.id}`;
  });

  async function tailorCv(confirmedKeywords: string[]) {
    await renderApp({ user, route });
    for (const keyword of confirmedKeywords) await pressControl(keyword, "checkbox");
    await pressControl("Make tailored CV");
  }

  it("raises the match with a confirmed keyword, for one tailored CV", async () => {
    await tailorCv(["Kubernetes"]);

    expect((await findScore("Match before")).text).toBe("67%");
    expect((await findScore("Match now")).text).toBe("100%");
    expect((await fetchUsage(user, "tailoredCvs")).used).toBe(1);
  });

  it("reverts a line and updates the match", async () => {
    await tailorCv(["Kubernetes"]);

    await pressControl(/^Revert: .*Kubernetes/);

    expect(await screen.findByText("Reverted")).toBeOnTheScreen();
    expect((await findScore("Match now")).text).toBe("67%");
  });

  it("updates the match after a tailored line is edited", async () => {
    await tailorCv(["Kubernetes"]);
    await pressControl(/^Edit: .*Kubernetes/);
    await fillField("Line text", "Terraform");

    await pressControl("Back");

    expect(await screen.findByText("Edited by you")).toBeOnTheScreen();
    expect((await findScore("Match now")).text).toBe("67%");
  });

  it("tailors the text of an unsaved edit", async () => {
    failNextRequest(SAVE_ROUTE, "timeout");
    await openEditor(user, cv);
    await editJobTitle("Staff Engineer");
    await screen.findByText("Not synced");
    await openLink(route);

    await pressControl("Make tailored CV");

    await screen.findByText("What changed");
    const [{ body: version }] = getRequests("POST /tailored-cvs");
    expect(listTexts(await fetchCv(user, version))).toContain("Staff Engineer");
  });

  it("prefills a tracker application with the job", async () => {
    await tailorCv([]);

    await pressControl("Add to tracker");

    expect(await screen.findByDisplayValue("Platform Engineer")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Acme")).toBeOnTheScreen();
  });

  it("writes a cover letter for the version and its job with nothing retyped", async () => {
    await tailorCv([]);
    await pressControl(/cover letter/i);

    await pressControl("Generate");

    const [{ body: version }] = getRequests("POST /tailored-cvs");
    await waitFor(() =>
      expect(getRequests("POST /cover-letters")).toMatchObject([
        { body: { cvId: version.id, jobDescriptionId: version.jobDescriptionId } },
      ]),
    );
  });
});
