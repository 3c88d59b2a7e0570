import { randomUUID } from "node:crypto";

import type { AxiosInstance } from "axios";

import { fetchSampleFile } from "../sampleData";
import type { Scenes } from "../sceneContext";

/** Gives the page a microphone that hears a tone of random loudness. */
const MICROPHONE_SCRIPT = `
  navigator.mediaDevices.getUserMedia = async () => {
    const context = new AudioContext();
    const [tone, gain] = [context.createOscillator(), context.createGain()];
    const { stream } = tone.connect(gain).connect(context.createMediaStreamDestination());
    setInterval(() => (gain.gain.value = Math.random() ** 3), 80);
    tone.start();
    return stream;
  };`;

/** The fake interviewer gives a longer answer a higher score. */
const PRACTICE_HISTORY = [
  { role: "Backend Engineer", wordCount: 12 },
  { role: "Backend Engineer", wordCount: 40 },
  { role: "Platform Engineer", wordCount: 30 },
  { role: "Platform Engineer", wordCount: 70 },
  { role: "Platform Engineer", wordCount: 90 },
];

async function startInterview(api: AxiosInstance, overrides = {}): Promise<string> {
  const id = randomUUID();
  await api.post("/interviews", {
    id,
    role: "Platform Engineer",
    seniority: "senior",
    style: "mixed",
    questionCount: 3,
    ...overrides,
  });
  return id;
}

async function uploadAnswer(api: AxiosInstance, interviewId: string): Promise<string> {
  const formData = new FormData();
  formData.append("audio", new Blob([await fetchSampleFile(api, "answer.m4a")]), "answer.m4a");
  const response = await api.post(`/interviews/${interviewId}/answers`, formData);
  return response.data.transcript;
}

export const scenes: Scenes = {
  async setup({ page, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    await openRoute("/interviews");
    await waitForText(t("interviews.progress.emptyTitle"));
    await captureScreen("empty");
    await pressControl(t("interviews.progress.start"));
    await waitForText(t("interviews.microphone.title"));
    await captureScreen("denied");
    await page.addInitScript(MICROPHONE_SCRIPT);
    await openRoute("/interview/new?role=Platform Engineer&seniority=senior");
    await waitForText(t("interviews.setup.role"));
    await captureScreen("form");
  },

  async session({ page, api, t, signIn, openRoute, pressControl, waitForText, captureScreen }) {
    await signIn();
    await page.addInitScript(MICROPHONE_SCRIPT);
    const id = await startInterview(api);
    await openRoute(`/interview/${id}`);
    await waitForText(t("interviews.record.startHint"));
    await captureScreen("question");
    await pressControl(t("interviews.record.start"));
    await waitForText(/0:0[3-9]/);
    await captureScreen("recording");
    // A browser has no expo-file-system, so saving the recording fails.
    await pressControl(t("interviews.record.stop"));
    await waitForText(t("interviews.record.failures.failed"));
    await captureScreen("failure");
    await uploadAnswer(api, id);
    await openRoute(`/interview/${id}`);
    await waitForText(t("interviews.review.hint"));
    await captureScreen("review");
    await pressControl(t("interviews.end.action"));
    await captureScreen("end");
    await pressControl(t("interviews.end.confirm"));
    await waitForText(t("interviews.results.abandonedMessage"));
    await captureScreen("abandoned");
  },

  async unsent({ page, api, t, signIn, openRoute, waitForText, captureScreen }) {
    await signIn();
    const id = await startInterview(api);
    const { data: user } = await api.get("/me");
    const entry = {
      key: `account/${user.id}/data/interviews/${id}/unsentRecording`,
      value: JSON.stringify({ id, index: 0, durationSeconds: 48, wasInterrupted: true }),
    };
    await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), entry);
    await openRoute(`/interview/${id}`);
    await waitForText(t("interviews.unsent.send"));
    await captureScreen();
  },

  async results({ page, api, t, language, signIn, openRoute, waitForText, captureScreen }) {
    await signIn();
    const id = await startInterview(api, { language });
    for (const index of [0, 1, 2]) {
      await uploadAnswer(api, id);
      await api.post(`/interviews/${id}/answers/${index}/submit`, {});
    }
    await openRoute(`/interview/${id}/results`);
    await waitForText(t("interviews.results.strength"));
    await captureScreen("scores");
    const sections = {
      feedback: t("interviews.questionNumber", { number: 1, total: 3 }),
      transcript: t("interviews.transcript"),
    };
    for (const [suffix, text] of Object.entries(sections)) {
      await page
        .getByText(text, { exact: true })
        .first()
        .evaluate((element) => element.scrollIntoView());
      await captureScreen(suffix);
    }
  },

  async progress({ page, api, t, signIn, openRoute, waitForText, captureScreen }) {
    await signIn();
    for (const { role, wordCount } of PRACTICE_HISTORY) {
      const id = await startInterview(api, { role });
      const words = `${await uploadAnswer(api, id)} `.repeat(3).split(" ");
      await api.post(`/interviews/${id}/answers/0/submit`, {
        transcript: words.slice(0, wordCount).join(" "),
      });
      await api.post(`/interviews/${id}/end`);
    }
    await openRoute("/interviews");
    await waitForText(t("interviews.progress.weakest"));
    await captureScreen("chart");
    await page
      .getByText(t("interviews.progress.weakest"))
      .evaluate((element) => element.scrollIntoView());
    await captureScreen("history");
    await startInterview(api);
    await openRoute("/interviews");
    await waitForText(t("interviews.progress.resume", { number: 1, total: 3 }));
    await captureScreen("resume");
  },
};
