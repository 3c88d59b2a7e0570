import { screen } from "@testing-library/react-native";

import {
  dropNextResponse,
  failNextRequest,
  fillField,
  holdNextRequest,
  pressControl,
  restartApp,
  setAppState,
  setOnline,
} from "../support";
import { resetAudioDevice } from "./audioDevice";
import {
  fetchInterview,
  findTranscriptField,
  listUnsentFiles,
  recordAnswer,
  renderSession,
  SAVED_TITLE,
  startRecording,
  UPLOAD_ROUTE,
} from "./support";

beforeEach(resetAudioDevice);

describe("upload", () => {
  it("keeps the recording until a retry succeeds", async () => {
    const { user } = await renderSession();
    failNextRequest(UPLOAD_ROUTE, { status: 504, code: "ai_timeout" });
    await recordAnswer();
    await screen.findByText(SAVED_TITLE);

    await pressControl("Retry");

    expect(await findTranscriptField()).toBeVisible();
    expect(listUnsentFiles(user)).toEqual([]);
  });

  it("uses one attempt when a lost response is retried", async () => {
    await renderSession();
    dropNextResponse(UPLOAD_ROUTE);
    await recordAnswer();

    await pressControl("Retry");

    expect(
      await screen.findByRole("button", { name: "Record again (2 tries left)" }),
    ).toBeVisible();
  });

  it("can be repeated after a restart", async () => {
    await renderSession({ answerCount: 1 });
    holdNextRequest(UPLOAD_ROUTE);
    await recordAnswer();
    await screen.findByText("Writing out your answer…");

    await restartApp({ route: "/interviews" });

    await pressControl(/Resume at question 2 of 3/);
    await pressControl("Upload recording");
    expect(await findTranscriptField()).toBeVisible();
  });

  it("waits while the phone is offline", async () => {
    const { user } = await renderSession();
    await startRecording();
    await setOnline(false);

    await pressControl("Stop recording");

    expect(await screen.findByRole("button", { name: "Retry", disabled: true })).toBeVisible();
    expect(listUnsentFiles(user)).toHaveLength(1);
  });

  it("asks for a new recording when the server hears no speech", async () => {
    const { user } = await renderSession();
    failNextRequest(UPLOAD_ROUTE, { status: 422, code: "no_speech" });

    await recordAnswer();

    expect(await screen.findByText(/^We couldn't hear any speech/)).toBeVisible();
    expect(listUnsentFiles(user)).toEqual([]);
  });
});

describe("review", () => {
  it("resumes after a restart", async () => {
    const { interview } = await renderSession();
    await recordAnswer();
    await findTranscriptField();

    await restartApp({ route: `/interview/${interview.id}` });

    expect(await findTranscriptField()).toBeVisible();
  });

  it("submits a corrected transcript", async () => {
    const { user, interview } = await renderSession();
    await recordAnswer();
    await fillField("Your answer", "I automated the report.");

    await pressControl("Submit answer");

    await screen.findByText("Question 2 of 3");
    const { answers } = await fetchInterview(user, interview.id);
    expect(answers[0].transcript).toBe("I automated the report.");
  });

  it("opens the results after a corrected last answer", async () => {
    await renderSession({ answerCount: 2 });
    await recordAnswer();
    await fillField("Your answer", "I automated the report.");

    await pressControl("Submit and see results");

    expect(await screen.findByText("Interview results")).toBeVisible();
  });

  it("asks before leaving with an unsubmitted correction", async () => {
    await renderSession();
    await recordAnswer();
    await fillField("Your answer", "I automated the report.");

    await pressControl("Back");

    expect(await screen.findByText("Discard your corrections?")).toBeOnTheScreen();
  });

  it("can return to the draft after an interrupted second recording", async () => {
    await renderSession();
    await recordAnswer();
    await pressControl("Record again (2 tries left)");
    await startRecording();
    await setAppState("background");
    await screen.findByText(SAVED_TITLE);

    await pressControl("Keep my previous answer");

    expect(await findTranscriptField()).toBeVisible();
  });

  it("counts down the attempts when the user records again", async () => {
    await renderSession();
    await recordAnswer();

    await pressControl("Record again (2 tries left)");
    await recordAnswer();

    expect(await screen.findByRole("button", { name: "Record again (1 try left)" })).toBeVisible();
  });
});
