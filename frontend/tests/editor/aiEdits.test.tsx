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
} from "../support";
import {
  editJobTitle,
  editOnOtherDevice,
  fetchCv,
  listTexts,
  openEditor,
  SAVE_ROUTE,
  WEAK_BULLET,
} from "./support";

const SUGGESTION =
  "Delivered internal tools for the support team, leading the team from planning to delivery";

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

  async function requestRewrite(preset = "more leadership") {
    await pressControl(preset, "radio");
    await pressControl("Rewrite");
  }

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

  it("keeps the suggestion when the sheet is closed", async () => {
    await requestRewrite();
    await screen.findByText(SUGGESTION);
    await pressHardwareBack();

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
    await pressControl("Create tailored CV");
  }

  it("raises the match with a confirmed keyword, for one tailored CV", async () => {
    await tailorCv(["Kubernetes"]);

    expect((await findScore("Match before")).text).toBe("67%");
    expect((await findScore("Match now")).text).toBe("100%");
    expect((await fetchUsage(user, "tailoredCvs")).used).toBe(1);
  });

  it("adds no keyword that the user did not confirm", async () => {
    await tailorCv([]);

    expect((await findScore("Match now")).text).toBe("67%");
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

    await pressControl("Create tailored CV");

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
