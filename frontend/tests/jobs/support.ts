import { screen, waitFor } from "@testing-library/react-native";

import { createLetter } from "../letters/support";
import { modifyNextResponse, pressControl, renderApp } from "../support";

export function findJobCard(title: string) {
  return screen.findByLabelText(new RegExp(`^${title},`));
}

export function getResultTitles() {
  return screen.getByTestId("job-results").props.data.map((job) => job.title);
}

export function waitForResults(expectedTitles: string[]) {
  return waitFor(() => expect(getResultTitles()).toEqual(expectedTitles));
}

export async function saveJobs(user, externalIds: string[]) {
  for (const externalId of externalIds) {
    await user.api.post("/saved-jobs", { externalId });
  }
}

export async function openShortlist(user, externalIds: string[]) {
  await saveJobs(user, externalIds);
  await renderApp({ user, route: "/jobs" });
  await pressControl("Shortlist", "tab");
}

export function markNextShortlistExpired() {
  modifyNextResponse("GET /saved-jobs", ({ results }) => ({
    results: results.map((savedJob) => ({ ...savedJob, isExpired: true })),
    next: null,
  }));
}

export async function createLetterForJob(user, cv, externalId: string) {
  const { data: jobDescription } = await user.api.post("/job-descriptions/from-posting", {
    externalId,
  });
  return createLetter(user, cv.id, jobDescription.id);
}
