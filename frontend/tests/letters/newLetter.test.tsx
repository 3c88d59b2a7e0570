import { screen } from "@testing-library/react-native";

import {
  createTestUser,
  dropNextResponse,
  fetchUsage,
  fillField,
  openLink,
  pressControl,
  renderApp,
  restartApp,
} from "../support";
import { arrangeApplicant, fetchLetters, JOB_POST } from "./support";

it("generates a letter from a pasted post in the chosen style", async () => {
  const { user } = await arrangeApplicant();
  await renderApp({ user, route: "/letter/new" });
  await fillField("Job post", `${JOB_POST.text} Redis is a plus.`);
  await fillField(/^Company/, "Globex");
  await pressControl("Friendly", "radio");
  await pressControl("Short", "radio");

  await pressControl("Generate");

  expect(await screen.findByLabelText("Your letter")).toHaveDisplayValue(/^Hello,/);
  expect(await fetchLetters(user)).toMatchObject([{ company: "Globex", length: "short" }]);
});

it("lists a letter generated from a saved job", async () => {
  const { user } = await arrangeApplicant();
  await renderApp({ user, route: "/cvs" });
  await pressControl("Cover letters", "tab");
  await screen.findByText("No cover letters yet");
  await pressControl("New cover letter");
  await pressControl("Recent posts", "tab");
  await pressControl("Job");
  await pressControl(/^Platform Engineer/, "radio");
  await pressControl("Generate");
  await screen.findByLabelText("Your letter");

  await pressControl("Back");

  expect(
    await screen.findByRole("button", { name: /^Platform Engineer, Brightwave/ }),
  ).toBeOnTheScreen();
});

it("asks for a job when no saved job is chosen", async () => {
  const { user } = await arrangeApplicant();
  await renderApp({ user, route: "/letter/new" });
  await pressControl("Recent posts", "tab");

  await pressControl("Generate");

  expect(await screen.findByText("Choose the job that this letter is for.")).toBeOnTheScreen();
});

it("counts one letter when Retry follows a lost response", async () => {
  const { user } = await arrangeApplicant();
  await renderApp({ user, route: "/letter/new" });
  await fillField("Job post", JOB_POST.text);
  dropNextResponse("POST /cover-letters");
  await pressControl("Generate");

  await pressControl("Retry");

  await screen.findByLabelText("Your letter");
  expect(await fetchUsage(user, "coverLetters")).toEqual({ used: 1, limit: 15 });
});

it("lists a letter whose response was lost", async () => {
  const { user, formRoute } = await arrangeApplicant();
  await renderApp({ user, route: "/cvs" });
  await pressControl("Cover letters", "tab");
  await screen.findByText("No cover letters yet");
  await openLink(formRoute);
  dropNextResponse("POST /cover-letters");
  await pressControl("Generate");
  await screen.findByText("Retry");

  await pressControl("Back");

  expect(await screen.findByLabelText(/^Platform Engineer, Brightwave/)).toBeOnTheScreen();
});

it("keeps a pasted post after a restart", async () => {
  const { user } = await arrangeApplicant();
  await renderApp({ user, route: "/letter/new" });
  await fillField("Job post", JOB_POST.text);

  await restartApp({ route: "/letter/new" });

  expect(await screen.findByLabelText("Job post")).toHaveDisplayValue(JOB_POST.text);
});

it("asks a user with no CV to upload one", async () => {
  await renderApp({ user: await createTestUser(), route: "/letter/new" });

  expect(await screen.findByRole("button", { name: "Upload your first CV" })).toBeOnTheScreen();
});
