import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import {
  failNextRequest,
  fetchUsage,
  fillField,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from "../support";
import { createMatch, createUserWithCv, findScore, openMenuAction } from "./support";

let user;
let cv;

beforeEach(async () => {
  ({ user, cv } = await createUserWithCv());
});

function openReport() {
  return renderApp({ user, route: `/cv/${cv.id}` });
}

async function replaceCvText(original: string, replacement: string) {
  const sections = JSON.parse(JSON.stringify(cv.sections).replace(original, replacement));
  await user.api.patch(`/cvs/${cv.id}`, { sections });
}

describe("CV list", () => {
  it("says how many versions a deletion removes", async () => {
    const { jobDescriptionId } = await createMatch(user, cv);
    await user.api.post("/tailored-cvs", { id: randomUUID(), cvId: cv.id, jobDescriptionId });

    await openMenuAction(user, "Delete");

    expect(await screen.findByText(/and 1 tailored version will be deleted/)).toBeOnTheScreen();
  });

  it("renames a CV", async () => {
    await openMenuAction(user, "Rename");
    await fillField("Name", "Backend roles");

    await pressControl("Save");

    expect(await screen.findByRole("button", { name: /^Backend roles,/ })).toBeOnTheScreen();
  });

  it("keeps the typed name when the sheet is closed", async () => {
    await openMenuAction(user, "Rename");
    await fillField("Name", "Backend roles");
    await pressControl("Close");

    await pressControl(/^Options for/);
    await pressControl("Rename");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Backend roles");
  });

  it("offers the current name after a rename from the report", async () => {
    await openMenuAction(user, "Rename");
    await fillField("Name", "First name");
    await pressControl("Save");
    await pressControl(/^First name,/);
    await screen.findByText("What to fix");
    await pressControl("Options for First name");
    await pressControl("Rename");
    await fillField("Name", "Second name");
    await pressControl("Save");
    await screen.findByRole("header", { name: "Second name" });
    await pressControl("Back");

    await pressControl("Options for Second name");
    await pressControl("Rename");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Second name");
  });

  it("keeps the typed name when renaming fails", async () => {
    await openMenuAction(user, "Rename");
    await fillField("Name", "Backend roles");
    failNextRequest(/^PATCH \/cvs/, { status: 500, code: "server_error" });

    await pressControl("Save");

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Backend roles");
  });
});

describe("score report", () => {
  it("returns to the list after its CV is deleted", async () => {
    await openReport();
    await pressControl("Options for My CV");
    await pressControl("Delete");

    await pressControl("Delete CV");

    expect(await screen.findByRole("button", { name: "Upload your first CV" })).toBeOnTheScreen();
  });

  it("opens offline after a restart, although it was never opened online", async () => {
    await renderApp({ user });
    await waitFor(async () => expect(String(await AsyncStorage.getAllKeys())).toContain("report"));
    await setOnline(false);

    await restartApp({ route: `/cv/${cv.id}` });

    expect((await findScore("ATS score")).now).toBe(cv.score);
  });

  it("offers Retry when it is neither cached nor reachable", async () => {
    await setOnline(false);
    await openReport();

    expect(await screen.findByText("This will load when you're back online.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  });

  it("shows the score change after a corrected CV is scored again", async () => {
    await replaceCvText(
      "Helped with the migration of the billing enviroment",
      "Migrated 12 billing services",
    );
    await openReport();

    await pressControl("Score again");

    expect(await screen.findByText(/^Up \d+ points? since your last score$/)).toBeOnTheScreen();
    expect(screen.queryByText("This score is out of date")).toBeNull();
  });

  it("says that an unchanged report was not counted", async () => {
    await replaceCvText("900123", "900124");
    await openReport();

    await pressControl("Score again");

    expect(await screen.findByText(/Your report is the same/)).toBeOnTheScreen();
    expect(await fetchUsage(user, "atsScores")).toEqual({ used: 1, limit: 40 });
  });

  it("marks the score as outdated after the target role changes", async () => {
    await openReport();
    await pressControl("Change target role");
    await fillField("Search", "registered nur");

    await pressControl(/^Registered nurse$/i, "radio");

    expect(await screen.findByText("This score is out of date")).toBeOnTheScreen();
    expect(screen.getByText(/^Registered nurse$/i)).toBeOnTheScreen();
  });

  it("shows the extracted text and how each section was read", async () => {
    await openReport();

    await pressControl(/^What an ATS sees/);

    expect(await screen.findByText("Maya Lindqvist")).toBeOnTheScreen();
    expect(screen.getByText("Read as experience")).toBeOnTheScreen();
  });
});
