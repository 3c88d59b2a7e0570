import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";

import {
  dropNextResponse,
  failNextRequest,
  fillField,
  getRequests,
  holdNextRequest,
  openLink,
  pressControl,
  restartApp,
  setAppState,
  setOnline,
} from "../support";
import { audioDevice, resetAudioDevice } from "./audioDevice";
import {
  fetchInterview,
  listUnsentFiles,
  recordAnswer,
  renderSession,
  startRecording,
  UPLOAD_ROUTE,
  waitForRecording,
} from "./support";

const SAVED_TITLE = "Your answer (0:20) is saved on this phone";

const findTranscriptField = () => screen.findByDisplayValue(/^Um, in my last role/);

beforeEach(resetAudioDevice);

describe("question", () => {
  it("is shown and spoken in the interview's language", async () => {
    const { interview } = await renderSession({ language: "de" });
    const { text } = interview.currentQuestion;

    expect(await screen.findByText(text)).toBeVisible();
    await waitFor(() => expect(audioDevice.utterance).toMatchObject({ text, language: "de" }));
  });

  it("keeps the screen awake", async () => {
    await renderSession();

    await waitFor(() => expect(useKeepAwake).toHaveBeenCalled());
  });

  it("can be replayed", async () => {
    await renderSession();
    await pressControl("Stop reading");

    await pressControl("Hear it again");

    await waitFor(() => expect(audioDevice.utterance).not.toBeNull());
  });

  it("stops being spoken when recording starts", async () => {
    await renderSession();
    await waitFor(() => expect(audioDevice.utterance).not.toBeNull());

    await startRecording();

    expect(audioDevice.utterance).toBeNull();
  });
});

describe("recording", () => {
  it("lasts while the button is held", async () => {
    await renderSession();
    await fireEventAsync(
      await screen.findByRole("button", { name: "Record answer", disabled: false }),
      "longPress",
    );
    await waitForRecording();

    await fireEventAsync(screen.getByRole("button", { name: "Stop recording" }), "pressOut");

    expect(await findTranscriptField()).toBeVisible();
  });

  it("stops by itself at three minutes", async () => {
    await renderSession();
    await startRecording();

    audioDevice.recordedSeconds = 180;

    expect(await findTranscriptField()).toBeVisible();
  });

  it("is not sent when it is shorter than a second", async () => {
    await renderSession();
    audioDevice.recordedSeconds = 0.3;

    await recordAnswer();

    expect(await screen.findByText(/^That was too short/)).toBeVisible();
    expect(getRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  it("reports a microphone that is in use", async () => {
    await renderSession();
    audioDevice.isMicrophoneBusy = true;

    await pressControl("Record answer");

    expect(await screen.findByText(/^We couldn't record that/)).toBeVisible();
  });

  it.each([
    ["a phone call", () => (audioDevice.isRecording = false)],
    ["backgrounding", () => setAppState("background")],
  ])("is saved on the phone after %s", async (_name, interruptRecording) => {
    const { user } = await renderSession();
    await startRecording();

    await interruptRecording();

    expect(await screen.findByText(/^The recording was interrupted/)).toBeVisible();
    expect(listUnsentFiles(user)).toHaveLength(1);
  });

  it("is saved when the user leaves the screen", async () => {
    const { interview } = await renderSession();
    await startRecording();

    await pressControl("Back");

    await screen.findByText("Upload your first CV");
    await openLink(`/interview/${interview.id}`);
    expect(await screen.findByText(SAVED_TITLE)).toBeVisible();
  });
});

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
    await pressControl("Send answer");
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
