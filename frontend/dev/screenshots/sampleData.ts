import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import type { AxiosInstance } from "axios";

import type { Cv } from "@/api/cvs";
import type { MatchResult } from "@/api/matches";

const POLL_INTERVAL_MS = 100;

export const SAMPLE_JOB_POST = {
  title: "Senior Platform Engineer",
  company: "Brightwave",
  text: `You will design and run the services behind our booking platform.

Requirements
- Strong Python and Django, with PostgreSQL and Redis in production
- Experience with Docker, Kubernetes and Terraform on AWS
- You have built REST APIs and CI/CD pipelines; Kafka is a plus
- Clear communication, mentoring and stakeholder management`,
};

export async function fetchSampleFile(api: AxiosInstance, name: string) {
  const response = await api.get<ArrayBuffer>(`/dev/samples/${name}`, {
    responseType: "arraybuffer",
  });
  return Buffer.from(response.data);
}

/** Uploads the sample CV, and waits until it is scored. */
export async function createSampleCv(api: AxiosInstance, title = "Maya Lindqvist CV"): Promise<Cv> {
  const formData = new FormData();
  formData.append("file", new Blob([await fetchSampleFile(api, "cv.docx")]), "cv.docx");
  const { fileKey } = (await api.post("/files", formData)).data;
  let { data: cv } = await api.post<Cv>("/cvs", { id: randomUUID(), fileKey, title });
  while (cv.status !== "ready") {
    if (cv.status === "failed")
      throw new Error(`The sample CV failed with errorCode=${cv.errorCode}`);
    await setTimeout(POLL_INTERVAL_MS);
    cv = (await api.get<Cv>(`/cvs/${cv.id}`)).data;
  }
  return cv;
}

export async function createSampleMatch(api: AxiosInstance, cvId: string): Promise<MatchResult> {
  const response = await api.post<MatchResult>("/matches", {
    id: randomUUID(),
    cvId,
    ...SAMPLE_JOB_POST,
  });
  return response.data;
}
