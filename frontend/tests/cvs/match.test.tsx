import { screen } from "@testing-library/react-native";

import {
  fillField,
  getRequests,
  modifyNextResponse,
  openLink,
  pressControl,
  renderApp,
  restartApp,
} from "../support";
import { createMatch, createUserWithCv, findScore, JOB_TEXT } from "./support";

let user;
let cv;

beforeEach(async () => {
  ({ user, cv } = await createUserWithCv());
});

async function pasteJobText(text: string) {
  await renderApp({ user, route: "/match" });
  await fillField("Job post", text);
}

it.each([
  [79, "Paste more of the post: at least 80 characters."],
  [20_001, "Shorten this. The character limit is 20,000."],
])("refuses a text of %i characters without sending it", async (length, expectedMessage) => {
  await pasteJobText("a".repeat(length));

  await pressControl("Check match");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getRequests("POST /matches")).toEqual([]);
});

it("explains a post that names no skills", async () => {
  await pasteJobText(
    "We would love to hear from you, so please get in touch with us whenever it suits you this week.",
  );

  await pressControl("Check match");

  expect(await screen.findByText(/We found no skills in this text/)).toBeOnTheScreen();
});

it("restores pasted text after the app restarts", async () => {
  await pasteJobText(JOB_TEXT);

  await restartApp({ route: "/match" });

  expect(await screen.findByLabelText("Job post")).toHaveDisplayValue(JOB_TEXT);
});

it("restores pasted text while an earlier form is still in the stack", async () => {
  await pasteJobText(JOB_TEXT);
  await pressControl("Check match");
  await findScore("Match");
  await openLink(`/cv/${cv.id}`);
  await pressControl("Match to a job");
  await fillField("Job post", "A second post");
  await pressControl("Back");

  await pressControl("Match to a job");

  expect(await screen.findByLabelText("Job post")).toHaveDisplayValue("A second post");
});

it("restores cleared text on Undo", async () => {
  await pasteJobText(JOB_TEXT);
  await pressControl("Clear");

  await pressControl("Undo");

  expect(screen.getByLabelText("Job post")).toHaveDisplayValue(JOB_TEXT);
});

it("fills the form from a recent post", async () => {
  await createMatch(user, cv);
  await renderApp({ user, route: "/match" });
  await pressControl("Recent posts");

  await pressControl(/^Platform Engineer/, "radio");

  expect(await screen.findByLabelText("Job post")).toHaveDisplayValue(JOB_TEXT);
});

it("asks for a CV when the user has none", async () => {
  await user.api.delete(`/cvs/${cv.id}`);

  await renderApp({ user, route: "/match" });

  expect(await screen.findByRole("button", { name: "Upload your first CV" })).toBeOnTheScreen();
  expect(screen.getByRole("header", { name: "Job match" })).toBeOnTheScreen();
});

it("explains a parser risk", async () => {
  const match = await createMatch(user, cv);
  modifyNextResponse(/^GET \/matches/, (data) => ({ ...data, parserRisks: ["columns"] }));

  await renderApp({ user, route: `/match/${match.id}` });

  expect(await screen.findByText(/Older systems read straight across the page/)).toBeOnTheScreen();
});

describe("result actions", () => {
  beforeEach(async () => {
    const match = await createMatch(user, cv);
    await renderApp({ user, route: `/match/${match.id}` });
  });

  it("opens tailoring for the match", async () => {
    await pressControl("Make tailored CV");

    expect(await screen.findByText("Which of these do you really have?")).toBeOnTheScreen();
  });

  it("prefills the interview's role with the job title", async () => {
    await pressControl("Practise the interview");

    expect(await screen.findByLabelText("Role title")).toHaveDisplayValue("Platform Engineer");
  });
});
