import { randomUUID } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { screen, waitFor } from "@testing-library/react-native";
import { Directory, Paths } from "expo-file-system";

import { createFileFormData } from "@/api/formData";

import {
  createTestUser,
  downloadSampleFile,
  pressControl,
  renderApp,
  type TestUser,
} from "../support";
import { audioDevice } from "./audioDevice";

export const UPLOAD_ROUTE = /^POST \/interviews\/.+\/answers$/;
export const SAVED_TITLE = "Your answer (0:20) is saved on this phone";

export const findTranscriptField = () => screen.findByDisplayValue(/^Um, in my last role/);

/** Starts a 3-question interview on the server, and submits `answerCount` answers. */
export async function createInterview(user: TestUser, { answerCount = 0, ...fields } = {}) {
  const id = randomUUID();
  const defaults = {
    id,
    role: "Data Analyst",
    seniority: "senior",
    style: "technical",
    questionCount: 3,
  };
  await user.api.post("/interviews", { ...defaults, ...fields });
  for (let index = 0; index < answerCount; index += 1) {
    const file = { ...(await downloadSampleFile("answer.m4a")), type: "audio/mp4" };
    await user.api.postForm(`/interviews/${id}/answers`, createFileFormData("audio", file));
    await user.api.post(`/interviews/${id}/answers/${index}/submit`, {});
  }
  return fetchInterview(user, id);
}

export async function fetchInterview(user: TestUser, id: string) {
  const response = await user.api.get(`/interviews/${id}`);
  return response.data;
}

export async function renderSession(options = {}) {
  const user = await createTestUser();
  const interview = await createInterview(user, options);
  await renderApp({ user, route: `/interview/${interview.id}` });
  return { user, interview };
}

export async function startRecording() {
  await pressControl("Record answer");
  await waitFor(() => expect(audioDevice.isRecording).toBe(true));
}

export async function recordAnswer() {
  await startRecording();
  await pressControl("Stop recording");
}

export function listUnsentFiles(user: TestUser) {
  const directory = fileURLToPath(new Directory(Paths.document, "recordings", user.id).uri);
  return existsSync(directory) ? readdirSync(directory) : [];
}
