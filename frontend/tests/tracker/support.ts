import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { pressControl, renderApp, waitForServerState } from "../support";

export async function createApplication(user, values = {}) {
  const response = await user.api.post("/applications", {
    id: randomUUID(),
    title: "Analyst",
    company: "Acme",
    stage: "applied",
    appliedAt: "2026-03-02",
    editedAt: "2026-03-02T18:00:00Z",
    ...values,
  });
  return response.data;
}

/** Edits `application` as a second device would. */
export async function updateOnServer(user, application, values) {
  await user.api.patch(`/applications/${application.id}`, {
    editedAt: new Date().toISOString(),
    ...values,
  });
}

export async function fetchApplications(user) {
  const response = await user.api.get("/applications");
  return response.data.results;
}

export function waitForApplications(user, expectedApplications) {
  return waitForServerState(user, "/applications", { results: expectedApplications });
}

/** `labelPrefix` is the title, company and stage, such as "Analyst, Acme, Applied". */
export function findCard(labelPrefix: string) {
  return screen.findByLabelText(new RegExp(`^${labelPrefix},`));
}

export async function openTracker(user) {
  const services = await renderApp({ user, route: "/tracker" });
  await screen.findByTestId("board");
  return services;
}

/** Creates an application and opens its detail screen. */
export async function openApplication(user) {
  const { id } = await createApplication(user);
  await renderApp({ user, route: `/application/${id}` });
}

export async function moveCard(title: string, stage: string) {
  await pressControl(`Move ${title} to…`);
  await pressControl(stage, "radio");
}

export async function readStoredEdits(user) {
  const json = await AsyncStorage.getItem(`account/${user.id}/data/tracker/queue/v1`);
  return JSON.parse(json)?.pendingEdits;
}

/** Waits until the device has dequeued every edit. */
export function waitForSync(user) {
  return waitFor(async () => expect(await readStoredEdits(user)).toEqual([]));
}
