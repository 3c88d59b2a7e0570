import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { createCv, createTestUser, pressControl, renderApp } from "../support";

export const JOB_TEXT =
  "We are hiring a platform engineer. You need solid experience with Python, Docker and Kubernetes in production.";

export async function createUserWithCv() {
  const user = await createTestUser();
  return { user, cv: await createCv(user, { title: "My CV" }) };
}

export async function createMatch(user, cv) {
  const request = { cvId: cv.id, text: JOB_TEXT, title: "Platform Engineer", company: "Acme" };
  const response = await user.api.post("/matches", { id: randomUUID(), ...request });
  return response.data;
}

export async function findScore(name: string) {
  const indicator = await screen.findByRole("progressbar", { name });
  return indicator.props.accessibilityValue;
}

export async function pickFile(file, buttonLabel = "Upload your first CV") {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [file] });
  await pressControl(buttonLabel);
}

export async function openMenuAction(user, label: string) {
  await renderApp({ user });
  await pressControl("Options for My CV");
  await pressControl(label);
}
