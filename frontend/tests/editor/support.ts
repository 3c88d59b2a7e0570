import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressControl, renderApp } from "../support";

export const JOB_TITLE = "Senior Backend Engineer";
export const WEAK_BULLET = "Worked on internal tools for the support team";
export const MISSPELT_BULLET = "Helped with the migration of the billing enviroment to AWS";
export const SUGGESTION =
  "Delivered internal tools for the support team, leading the team from planning to delivery";
export const SAVE_ROUTE = /^PATCH \/cvs\//;

const listLines = (cv) => cv.sections.flatMap((section) => section.items);
export const listTexts = (cv) => listLines(cv).map((line) => line.text);
export const getLine = (cv, text: string) => listLines(cv).find((line) => line.text === text);
export const getSection = (cv, heading: string) =>
  cv.sections.find((section) => section.heading === heading);

export async function fetchCv(user, cv) {
  const response = await user.api.get(`/cvs/${cv.id}`);
  return response.data;
}

/** Waits until the editor has saved its edits, and returns the server's copy. */
export async function waitForSavedCv(user, cv) {
  await screen.findByText("Saved");
  return fetchCv(user, cv);
}

export async function waitForSavedText(user, cv, text: string) {
  await waitFor(async () => expect(listTexts(await fetchCv(user, cv))).toContain(text));
}

/** Opens the editor, with the line or section `row` selected if one is given. */
export async function openEditor(user, cv, row = undefined) {
  await renderApp({ user, route: `/cv/${cv.id}/edit${row ? `?lineId=${row.id}` : ""}` });
  await screen.findByText("Saved");
}

export async function editJobTitle(text: string) {
  await pressControl(JOB_TITLE);
  await fillField("Line text", text);
}

export async function editOnOtherDevice(user, cv, oldText: string, text: string) {
  const sections = cv.sections.map((section) => ({
    ...section,
    items: section.items.map((line) => (line.text === oldText ? { ...line, text } : line)),
  }));
  await user.api.patch(`/cvs/${cv.id}`, { sections });
}

export async function requestRewrite(preset = "more leadership") {
  await pressControl(preset, "radio");
  await pressControl("Rewrite");
}
