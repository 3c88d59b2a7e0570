import { screen } from "@testing-library/react-native";

import { pickFile } from "../cvs/support";
import { sharePdf } from "../export/support";
import { recordAnswer } from "../interviews/support";
import {
  createTestEmail,
  createTestUser,
  downloadSampleFile,
  fetchLoginEmail,
  fillField,
  openLink,
  pressControl,
  renderApp,
  type TestUser,
} from "../support";

// The test renders about 20 screens.
jest.setTimeout(240_000);

async function signInAndStartTrial(email: string) {
  await fillField("E-mail address", email);
  await pressControl("Send login link");
  await screen.findByRole("header", { name: "Check your e-mail" });
  const { token } = await fetchLoginEmail(email);
  await openLink(`/verify?token=${token}`);
  await pressControl("Start 3-day free trial");
}

async function uploadAndFixCv() {
  await pickFile(await downloadSampleFile("cv.docx"));
  await pressControl(/looks misspelt/);
  await pressControl(/^Change to .+environment/);
  await pressControl("Done");
  await pressControl("Score again");
  await screen.findByText(/^Up \d+ points since your last score/);
  await pressControl("Back");
  await screen.findByText("What to fix");
  await pressControl("Back");
}

async function findAndMatchJob() {
  await pressControl("Jobs", "tab");
  await pressControl(/^Senior Backend Engineer, Fernway/);
  await pressControl("Match my CV");
}

async function tailorCv() {
  await pressControl("Make tailored CV");
  await pressControl("Kubernetes", "checkbox");
  await pressControl("Make tailored CV");
  await pressControl("Agree and continue");
  await screen.findByText("What changed");
}

async function writeLetter() {
  await pressControl("Write a cover letter");
  await pressControl("Generate");
  await screen.findByLabelText("Your letter");
  await pressControl("Back");
}

async function exportCv() {
  await pressControl("Export PDF");
  const { printOptions } = await sharePdf();
  await pressControl("Back");
  return printOptions.html;
}

async function trackApplication() {
  await pressControl("Add to tracker");
  await pressControl("Save");
  await screen.findByText("History");
}

async function rehearseInterview() {
  await pressControl("Practise the interview");
  await pressControl("Start");
  await recordAnswer();
  await pressControl("Submit answer");
  await screen.findByRole("button", { name: "Record answer" });
}

async function fetchFirstResult(user: TestUser, route: string) {
  const response = await user.api.get(route);
  return response.data.results[0];
}

it("carries the job, the CV version and the letter to the application and the interview", async () => {
  const email = createTestEmail();
  await renderApp();

  await signInAndStartTrial(email);
  await uploadAndFixCv();
  await findAndMatchJob();
  await tailorCv();
  await writeLetter();
  const exportedHtml = await exportCv();
  await trackApplication();
  await rehearseInterview();

  const user = await createTestUser({ email });
  const job = await fetchFirstResult(user, "/job-descriptions");
  const version = await fetchFirstResult(user, "/cvs");
  const letter = await fetchFirstResult(user, "/cover-letters");
  const expectedLinks = { cvId: version.id, jobDescriptionId: job.id };
  expect(version).toMatchObject({ sourceType: "tailored", jobDescriptionId: job.id });
  expect(exportedHtml).toContain("billing environment");
  expect(exportedHtml).toContain("Kubernetes");
  expect(letter).toMatchObject(expectedLinks);
  expect(await fetchFirstResult(user, "/applications")).toMatchObject({
    ...expectedLinks,
    coverLetterId: letter.id,
    title: "Senior Backend Engineer",
    company: "Fernway",
    jobUrl: "https://example.com/jobs/1",
  });
  expect(await fetchFirstResult(user, "/interviews")).toMatchObject({
    ...expectedLinks,
    role: "Senior Backend Engineer",
    seniority: "senior",
  });
});
