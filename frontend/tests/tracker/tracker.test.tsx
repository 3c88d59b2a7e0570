import { screen } from "@testing-library/react-native";

import { waitForSharedFile } from "../export/support";
import { createLetterForJob } from "../jobs/support";
import {
  createCv,
  createTestUser,
  failNextRequest,
  fillField,
  getRequests,
  pressControl,
  renderApp,
} from "../support";
import {
  createApplication,
  openApplication,
  openTracker,
  updateOnServer,
  waitForApplications,
} from "./support";

let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function fillNewApplication({ title = "Analyst", company = "Acme" } = {}) {
  await renderApp({ user, route: "/application/new" });
  await fillField("Job title", title);
  await fillField("Company", company);
}

describe("list", () => {
  it("loads on Retry after a failure", async () => {
    failNextRequest("GET /applications", { status: 503, code: "service_unavailable" });
    await renderApp({ user, route: "/tracker" });

    await pressControl("Retry");

    expect(await screen.findByText("No applications yet")).toBeOnTheScreen();
  });

  it("shows six stages with their counts", async () => {
    await Promise.all(
      ["applied", "applied", "offer"].map((stage) => createApplication(user, { stage })),
    );

    await openTracker(user);

    const headers = screen.getAllByRole("header", { name: /applications?$/ });
    expect(headers.map((header) => header.props.accessibilityLabel)).toEqual([
      "Applied, 2 applications",
      "Screening, 0 applications",
      "Interview, 0 applications",
      "Offer, 1 application",
      "Rejected, 0 applications",
      "Withdrawn, 0 applications",
    ]);
  });

  it("shares the applications as a CSV file", async () => {
    await createApplication(user, { company: "青禾零售", appliedAt: "2026-02-20", notes: "=1+1" });
    await openTracker(user);

    await pressControl("Share as a spreadsheet");

    const file = await waitForSharedFile();
    expect(file).toMatchObject({ name: "Hirelight - Applications.csv", mimeType: "text/csv" });
    expect(file.content.toString().split("\r\n")).toEqual([
      '\uFEFF"Company","Job title","Stage","Date applied","Stage last changed","Link to the job post","Notes"',
      `"青禾零售","Analyst","Applied","2026-02-20","2026-02-20","","'=1+1"`,
    ]);
  });
});

describe("new application", () => {
  it("accepts a link typed without https://", async () => {
    await fillNewApplication();
    await fillField("Link to the job post", " acme.example/jobs/7 ");

    await pressControl("Save");

    await waitForApplications(user, [
      { title: "Analyst", company: "Acme", jobUrl: "https://acme.example/jobs/7" },
    ]);
  });

  it("shows each invalid field's error and sends nothing", async () => {
    await fillNewApplication({ title: "  ", company: "a".repeat(201) });
    await fillField("Link to the job post", "ask Maria");

    await pressControl("Save");

    expect(await screen.findByText("Enter the job title.")).toBeOnTheScreen();
    expect(screen.getByText("Shorten this. The character limit is 200.")).toBeOnTheScreen();
    expect(screen.getByText(/^Enter a web address/)).toBeOnTheScreen();
    expect(getRequests("POST /applications")).toEqual([]);
  });

  it("opens the existing application of the same job, with the new notes added", async () => {
    await createApplication(user, { notes: "Referred by Sam" });
    await fillNewApplication({ title: "analyst ", company: "ACME" });
    await fillField("Notes", "Call on Monday");

    await pressControl("Save");

    expect(await screen.findByText("Applied 2 Mar 2026")).toBeOnTheScreen();
    await waitForApplications(user, [{ notes: "Referred by Sam\n\nCall on Monday" }]);
  });

  it("adds a job's link and letter to its existing application", async () => {
    const letter = await createLetterForJob(user, await createCv(user), "sample-1");
    await createApplication(user);

    await renderApp({
      user,
      route: `/application/new?title=Analyst&company=Acme&jobDescriptionId=${letter.jobDescriptionId}`,
    });

    await waitForApplications(user, [
      { jobUrl: "https://example.com/jobs/1", coverLetterId: letter.id },
    ]);
  });

  it("keeps typed text when Back is cancelled", async () => {
    await fillNewApplication();
    await pressControl("Back");

    await pressControl("Keep editing");

    expect(await screen.findByDisplayValue("Analyst")).toBeOnTheScreen();
  });

  it("closes when discarding is confirmed", async () => {
    await fillNewApplication();
    await pressControl("Back");

    await pressControl("Discard");

    expect(await screen.findByRole("tab", { name: "Tracker" })).toBeOnTheScreen();
  });
});

describe("detail", () => {
  it("lists the dated stage history, newest first", async () => {
    const application = await createApplication(user, { appliedAt: "2026-02-20" });
    await updateOnServer(user, application, {
      stage: "interview",
      editedAt: "2026-03-09T18:00:00Z",
    });

    await renderApp({ user, route: `/application/${application.id}` });

    const entries = await screen.findAllByLabelText(/, \d+ \w+ 2026$/);
    expect(entries.map((entry) => entry.props.accessibilityLabel)).toEqual([
      "Interview, 9 Mar 2026",
      "Applied, 20 Feb 2026",
    ]);
  });

  it("saves notes", async () => {
    await openApplication(user);
    await fillField("Notes", "Ask about the team");

    await pressControl("Save notes");

    await waitForApplications(user, [{ notes: "Ask about the team" }]);
  });

  it("sends only the edited field", async () => {
    await openApplication(user);
    await pressControl("Edit application");
    await fillField("Company", "Acme Labs");

    await pressControl("Save");

    await waitForApplications(user, [{ company: "Acme Labs" }]);
    expect(getRequests(/^PATCH \/applications/)[0].body).toEqual({
      company: "Acme Labs",
      editedAt: expect.any(String),
    });
  });

  it("links a CV", async () => {
    await createCv(user, { title: "Data CV" });
    await openApplication(user);
    await pressControl("Link a CV or letter");
    await pressControl("CV");
    await pressControl(/^Data CV/, "radio");

    await pressControl("Save");

    expect(await screen.findByLabelText("CV, Data CV")).toBeOnTheScreen();
  });

  it("deletes after confirmation", async () => {
    await createApplication(user);
    await openTracker(user);
    await pressControl(/^Analyst, Acme/);
    await pressControl("Delete application");

    await pressControl("Delete");

    expect(await screen.findByText("No applications yet")).toBeOnTheScreen();
    await waitForApplications(user, []);
  });
});
