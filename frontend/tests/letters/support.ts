import { randomUUID } from "node:crypto";

import { createCv, createTestUser, type TestUser } from "../support";

export const JOB_POST = {
  title: "Platform Engineer",
  company: "Brightwave",
  text: "We are hiring an engineer to build our booking services with Python, Django and PostgreSQL.",
};

export async function createLetter(user: TestUser, cvId: string, jobDescriptionId: string) {
  const request = { id: randomUUID(), cvId, jobDescriptionId, tone: "formal", length: "standard" };
  return (await user.api.post("/cover-letters", request)).data;
}

export async function fetchLetters(user: TestUser) {
  return (await user.api.get("/cover-letters")).data.results;
}

/** Creates a user with a CV and a saved job. */
export async function arrangeApplicant(userOptions = {}) {
  const user = await createTestUser(userOptions);
  const cv = await createCv(user);
  const { data: job } = await user.api.post("/job-descriptions", JOB_POST);
  return { user, cv, job, formRoute: `/letter/new?cvId=${cv.id}&jobDescriptionId=${job.id}` };
}

export async function arrangeLetter(userOptions = {}) {
  const applicant = await arrangeApplicant(userOptions);
  const letter = await createLetter(applicant.user, applicant.cv.id, applicant.job.id);
  return { ...applicant, letter, route: `/letter/${letter.id}` };
}
