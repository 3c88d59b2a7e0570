import { screen } from "@testing-library/react-native";

import { editJobTitle, fetchCv, listTexts, openEditor, SAVE_ROUTE } from "../editor/support";
import { JOB_POST } from "../letters/support";
import {
  createCv,
  createTestUser,
  failNextRequest,
  fetchUsage,
  fillField,
  getRequests,
  openLink,
  pressControl,
  renderApp,
  setAppState,
} from "../support";
import { audioDevice, resetAudioDevice } from "./audioDevice";
import { createInterview, renderSession } from "./support";

beforeEach(resetAudioDevice);

async function renderResults(overrides = {}) {
  const user = await createTestUser();
  const interview = await createInterview(user, { answerCount: 3, ...overrides });
  await renderApp({ user, route: `/interview/${interview.id}/results` });
  return { user, interview };
}

describe("setup", () => {
  it("enables Start when the user returns from settings with the permission", async () => {
    audioDevice.hasPermission = false;
    await renderApp({ user: await createTestUser(), route: "/interview/new" });
    await pressControl("Open settings");
    await setAppState("background");
    audioDevice.hasPermission = true;

    await setAppState("active");

    expect(await screen.findByRole("button", { name: "Start", disabled: false })).toBeVisible();
  });

  it("requires a role", async () => {
    await renderApp({ user: await createTestUser(), route: "/interview/new" });

    await pressControl("Start");

    expect(await screen.findByText("Enter the role you want to practise for.")).toBeVisible();
  });

  it("saves the CV's unsent edits before it starts the interview", async () => {
    const user = await createTestUser();
    const cv = await createCv(user);
    await openEditor(user, cv);
    failNextRequest(SAVE_ROUTE, { status: 503, code: "service_unavailable" });
    await editJobTitle("Staff Platform Engineer");
    await screen.findByRole("button", { name: "Retry" });
    await openLink(`/interview/new?role=Chef&cvId=${cv.id}`);

    await pressControl("Start");

    await screen.findByText("Question 1 of 5");
    expect(listTexts(await fetchCv(user, cv))).toContain("Staff Platform Engineer");
  });

  it.each([
    ["the linked job", "", "Senior Nurse", "Senior"],
    ["the link before the job", "&role=Chef&seniority=entry", "Chef", "Entry"],
  ])("takes the role and seniority from %s", async (_name, query, expectedRole, expectedLabel) => {
    const user = await createTestUser();
    const post = { ...JOB_POST, title: "Senior Nurse" };
    const { data: job } = await user.api.post("/job-descriptions", post);

    await renderApp({ user, route: `/interview/new?jobDescriptionId=${job.id}${query}` });

    await screen.findByText("Senior Nurse");
    expect(await screen.findByDisplayValue(expectedRole)).toBeVisible();
    expect(screen.getByRole("radio", { name: expectedLabel })).toBeChecked();
  });

  it("asks before leaving with a typed role", async () => {
    await renderApp({ user: await createTestUser(), route: "/interview/new" });
    await fillField("Role title", "Nurse");

    await pressControl("Back");

    expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
  });

  it("uses valid link parameters and ignores invalid ones", async () => {
    const route = "/interview/new?role=Chef&seniority=lead&style=other&questionCount=99";
    await renderApp({ user: await createTestUser(), route });

    await pressControl("Start");

    await screen.findByText("Question 1 of 5");
    expect(getRequests("POST /interviews")[0].body).toMatchObject({
      role: "Chef",
      seniority: "lead",
      style: "mixed",
      language: "en",
    });
  });
});

describe("ending early", () => {
  it("scores the submitted answers", async () => {
    await renderSession({ answerCount: 1 });

    await pressControl("End early");
    await pressControl("End interview");

    expect(await screen.findByText(/the scores are for 1 answer/)).toBeVisible();
  });

  it("refunds an interview with no answers", async () => {
    const { user } = await renderSession();

    await pressControl("End early");
    await pressControl("End interview");

    expect(await screen.findByText(/There were no answers to score/)).toBeVisible();
    expect(await fetchUsage(user, "interviews")).toEqual({ used: 0, limit: 10 });
  });
});

describe("results", () => {
  it("marks the fillers in each transcript", async () => {
    await renderResults();

    expect(await screen.findAllByText("Um")).toHaveLength(3);
  });

  it("labels the pace of a Japanese interview as an equivalent", async () => {
    await renderResults({ language: "ja" });

    expect(await screen.findAllByText("Pace (word equivalent)")).toHaveLength(3);
  });

  it("plays the recording of an answer", async () => {
    const { user, interview } = await renderResults();
    const audio = await user.api.get(`/files/${interview.answers[1].audioKey}`, {
      responseType: "arraybuffer",
    });

    await pressControl("Play answer 2");

    await screen.findByRole("button", { name: "Pause answer 2" });
    expect(audioDevice.playingContent.equals(audio.data)).toBe(true);
  });

  it("deletes the interview and returns to the empty progress screen", async () => {
    await renderResults();

    await pressControl("Delete interview");
    await pressControl("Delete");

    expect(await screen.findByText("Complete an interview to see progress")).toBeVisible();
  });

  it("deletes an interview that another device has already deleted", async () => {
    const { user, interview } = await renderResults();
    await pressControl("Delete interview");
    await user.api.delete(`/interviews/${interview.id}`);

    await pressControl("Delete");

    expect(await screen.findByText("Complete an interview to see progress")).toBeVisible();
  });
});

describe("progress", () => {
  it("describes the selected series in the chart's text alternative", async () => {
    const user = await createTestUser();
    const { clarity } = await createInterview(user, { answerCount: 3 });
    await renderApp({ user, route: "/interviews" });

    await pressControl("Clarity", "radio");

    expect(
      await screen.findByRole("image", {
        name: new RegExp(`^Chart of Clarity .+: ${clarity}\\.$`),
      }),
    ).toBeVisible();
  });

  it("prefills Practise again from the latest interview", async () => {
    const user = await createTestUser();
    await createInterview(user, { answerCount: 3 });
    await renderApp({ user, route: "/interviews" });

    await pressControl("Practise again");

    expect(await screen.findByLabelText("Role title")).toHaveDisplayValue("Data Analyst");
    expect(screen.getByRole("radio", { name: "Senior" })).toBeChecked();
  });
});
