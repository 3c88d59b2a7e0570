import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";

import { getRequests, openLink, pressControl, setAppState } from "../support";
import { audioDevice, resetAudioDevice } from "./audioDevice";
import {
  findTranscriptField,
  listUnsentFiles,
  recordAnswer,
  renderSession,
  SAVED_TITLE,
  startRecording,
  UPLOAD_ROUTE,
} from "./support";

beforeEach(resetAudioDevice);

async function waitForUtterance() {
  await waitFor(() => expect(audioDevice.utterance).not.toBeNull());
  return audioDevice.utterance;
}

/** Sends the events of a touch that lasts `durationMs`, with no real wait. */
async function touchRecordButton(durationMs: number) {
  const button = await screen.findByRole("button", { name: "Record answer" });
  const startTime = Date.now();
  const clock = jest.spyOn(Date, "now").mockReturnValue(startTime);
  await fireEventAsync(button, "pressIn");
  clock.mockReturnValue(startTime + durationMs);
  await fireEventAsync(button, "pressOut");
  await fireEventAsync.press(button);
  clock.mockRestore();
}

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
    await waitForUtterance();

    await startRecording();

    expect(audioDevice.utterance).toBeNull();
  });

  it("is silenced when the speech engine starts only after the recording", async () => {
    await renderSession();
    const queuedUtterance = await waitForUtterance();
    await startRecording();

    audioDevice.utterance = queuedUtterance;
    queuedUtterance.onStart();

    expect(audioDevice.utterance).toBeNull();
  });

  it("stops being spoken in the background", async () => {
    await renderSession();
    await waitForUtterance();

    await setAppState("background");

    await waitFor(() => expect(audioDevice.utterance).toBeNull());
  });
});

describe("recording", () => {
  it("ends when a held button is released", async () => {
    await renderSession();

    await touchRecordButton(20_000);

    expect(await findTranscriptField()).toBeVisible();
  });

  it("continues after a slow tap", async () => {
    await renderSession();

    await touchRecordButton(600);

    expect(await screen.findByRole("timer", { name: /^Recorded 0:20/ })).toBeVisible();
    expect(screen.getByText("Tap when you've finished")).toBeVisible();
  });

  it("leaves the recording audio mode when it ends", async () => {
    await renderSession();

    await recordAnswer();

    await findTranscriptField();
    expect(audioDevice.allowsRecording).toBe(false);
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

  it("can start again after the microphone was in use", async () => {
    await renderSession();
    audioDevice.isMicrophoneBusy = true;
    await pressControl("Record answer");
    await screen.findByText(/^We couldn't record that/);
    audioDevice.isMicrophoneBusy = false;

    await recordAnswer();

    expect(await findTranscriptField()).toBeVisible();
  });

  it("fails when iOS resets its media services", async () => {
    await renderSession();
    await startRecording();

    Object.assign(audioDevice, { isRecording: false, mediaServicesDidReset: true });

    expect(await screen.findByText(/^We couldn't record that/)).toBeVisible();
  });

  it("is saved when the system stops it and resets its duration", async () => {
    await renderSession();
    await startRecording();
    await screen.findByRole("timer", { name: /^Recorded 0:20/ });

    Object.assign(audioDevice, { isRecording: false, recordedSeconds: 0 });

    expect(await screen.findByText(SAVED_TITLE)).toBeVisible();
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
