import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { createCv, createTestUser } from "../support";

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

/** Returns the priority of each listed fix, separated by spaces. */
export async function findPriorities() {
  const badges = await screen.findAllByText(/^(High|Medium|Low)$/);
  return badges.map((badge) => badge.props.children).join(" ");
}
