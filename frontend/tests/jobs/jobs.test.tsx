import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import {
  createCv,
  createTestUser,
  failNextRequest,
  fillField,
  getRequests,
  modifyNextResponse,
  pressControl,
  renderApp,
  restartApp,
} from "../support";
import { createApplication, waitForApplications } from "../tracker/support";
import {
  findJobCard,
  getResultTitles,
  markNextShortlistExpired,
  openShortlist,
  saveJobs,
  waitForResults,
} from "./support";

jest.mock("@/constants/jobs", () => ({ SEARCH_DEBOUNCE_DELAY_MS: 0 }));

const TITLE = "Senior Backend Engineer";

let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function openSearch() {
  await renderApp({ user, route: "/jobs" });
  return findJobCard(TITLE);
}

describe("search", () => {
  it("finds jobs by keyword", async () => {
    await openSearch();

    await fillField("Keywords", "c++");

    await waitForResults(["C++ Engineer"]);
  });

  it("applies every filter", async () => {
    await openSearch();
    await pressControl("Filters");
    await fillField("Location", "bristol");
    await pressControl("Remote only", "switch");
    await pressControl("Senior", "radio");
    await pressControl("7 days", "radio");

    await pressControl("Show jobs");

    await waitFor(() =>
      expect(getRequests("GET /jobs").at(-1).params).toMatchObject({
        location: "bristol",
        remote: true,
        seniority: "senior",
        days: 7,
      }),
    );
    await waitForResults([TITLE]);
  });

  it("clears a search that has no results", async () => {
    await openSearch();
    await fillField("Keywords", "astronaut");

    await pressControl("Clear search");

    expect(await findJobCard(TITLE)).toBeOnTheScreen();
  });

  it("appends the next page at the end of the list", async () => {
    await openSearch();

    await fireEventAsync(screen.getByTestId("job-results"), "endReached");

    await waitFor(() => expect(getResultTitles()).toHaveLength(40));
  });

  it("retries a failed page", async () => {
    await openSearch();
    failNextRequest("GET /jobs", { status: 503, code: "service_unavailable" });
    await fireEventAsync(screen.getByTestId("job-results"), "endReached");

    await pressControl("Retry");

    await waitFor(() => expect(getResultTitles()).toHaveLength(40));
  });
});

describe("with a CV", () => {
  let cv;

  beforeEach(async () => {
    cv = await createCv(user, { title: "Backend CV" });
  });

  it("shows the same percent on a card as in Job match", async () => {
    const card = await openSearch();
    const [cardPercent] = card.props.accessibilityLabel.match(/\d+%/);
    await fireEventAsync.press(card);

    await pressControl("Match my CV");

    expect(await screen.findByRole("progressbar", { name: "Match" })).toHaveAccessibilityValue({
      text: cardPercent,
    });
  });

  it("remembers the chosen CV after a restart", async () => {
    await createCv(user, { title: "Newer CV" });
    await openSearch();
    await pressControl("Matching to Newer CV");
    await pressControl("Backend CV", "radio");

    await restartApp({ route: "/jobs" });

    await findJobCard(TITLE);
    expect(screen.getByText("Matching to Backend CV")).toBeOnTheScreen();
    expect(getRequests("GET /jobs").at(-1).params.cvId).toBe(cv.id);
  });

  it("keeps searching after another device deletes the CV", async () => {
    await openSearch();
    await user.api.delete(`/cvs/${cv.id}`);

    await fillField("Keywords", "c++");

    await waitForResults(["C++ Engineer"]);
    expect(await screen.findByText("Upload a CV to see how well you match")).toBeOnTheScreen();
  });

  it("counts the saved jobs that ask for a missing skill", async () => {
    await openShortlist(user, ["sample-1", "sample-2", "sample-3"]);

    expect(await screen.findByRole("progressbar", { name: "Kubernetes" })).toHaveAccessibilityValue(
      { text: "2 of 3 jobs" },
    );
  });

  it("prefills a cover letter with the job and CV", async () => {
    await renderApp({ user, route: "/job/sample-1" });
    await pressControl("Write a cover letter");

    await pressControl("Generate");

    expect((await screen.findByLabelText("Your letter")).props.value).toContain("Fernway");
  });
});

describe("shortlist", () => {
  it("lists a job that was starred on its detail screen", async () => {
    await fireEventAsync.press(await openSearch());
    await pressControl(`Add ${TITLE} to shortlist`);
    await pressControl("Back");

    await pressControl("Shortlist", "tab");

    expect(await findJobCard(TITLE)).toBeOnTheScreen();
  });

  it("restores a removed job on Undo", async () => {
    await openShortlist(user, ["sample-1"]);
    await pressControl(`Remove ${TITLE} from shortlist`);
    await screen.findByText("Nothing shortlisted yet");

    await pressControl("Undo");

    expect(await findJobCard(TITLE)).toBeOnTheScreen();
  });

  it("closes an expired job's snapshot when its removal is confirmed", async () => {
    await saveJobs(user, ["sample-1"]);
    markNextShortlistExpired();
    failNextRequest("GET /jobs/sample-1", { status: 404, code: "not_found" });
    await renderApp({ user, route: "/job/sample-1" });
    await pressControl(`Remove ${TITLE} from shortlist`);
    failNextRequest("GET /jobs/sample-1", { status: 404, code: "not_found" });

    await pressControl("Remove");

    expect(await screen.findByText("No longer listed")).toBeOnTheScreen();
  });

  it("clears the star and shows the error when saving fails", async () => {
    await renderApp({ user, route: "/job/sample-1" });
    failNextRequest("POST /saved-jobs", "timeout");

    await pressControl(`Add ${TITLE} to shortlist`);

    expect(await screen.findByText("That took too long. Please try again.")).toBeOnTheScreen();
    expect(await screen.findByLabelText(`Add ${TITLE} to shortlist`)).toBeOnTheScreen();
  });
});

describe("detail", () => {
  it("opens the posting's link", async () => {
    await renderApp({ user, route: "/job/sample-1" });

    await pressControl("Open the job post, example.com");

    expect(openURL).toHaveBeenCalledWith("https://example.com/jobs/1");
  });

  it("expands a long description", async () => {
    const description = `${"• A duty of the role\n".repeat(60)}Closing date: Friday`;
    modifyNextResponse("GET /jobs/sample-1", (job) => ({ ...job, description }));
    await renderApp({ user, route: "/job/sample-1" });

    await pressControl("Show all");

    expect(screen.getByText("Closing date: Friday")).toBeOnTheScreen();
  });

  it("prefills an interview with the role and seniority", async () => {
    await renderApp({ user, route: "/job/sample-1" });

    await pressControl("Practise the interview");

    expect(await screen.findByDisplayValue(TITLE)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Senior" })).toBeChecked();
  });

  it("adds a job to the tracker with its title and link unchanged", async () => {
    const url = "https://example.com/jobs?title=C%2B%2B%20Engineer&ref=a+b#apply";
    modifyNextResponse("GET /jobs/sample-6", (job) => ({ ...job, url }));
    await renderApp({ user, route: "/job/sample-6" });
    await pressControl("Add to tracker");

    await pressControl("Save");

    await waitForApplications(user, [
      { title: "C++ Engineer", company: "Kestrel Robotics", jobUrl: url },
    ]);
  });

  it("opens the existing application when the job is added twice", async () => {
    await createApplication(user, { title: TITLE, company: "Fernway" });
    await renderApp({ user, route: "/job/sample-1" });

    await pressControl("Add to tracker");

    expect(await screen.findByText("Applied 2 Mar 2026")).toBeOnTheScreen();
  });

  it("explains a job that is no longer listed", async () => {
    await renderApp({ user, route: "/job/unknown" });

    expect(await screen.findByText("No longer listed")).toBeOnTheScreen();
  });
});
