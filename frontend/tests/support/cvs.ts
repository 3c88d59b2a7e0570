import { randomUUID } from "node:crypto";

import { waitFor } from "@testing-library/react-native";

import { downloadSampleFile, type TestUser } from "./server";

/** Uploads `file`, by default the sample DOCX, and returns the scored CV. Counts one ATS score. */
export async function createCv(user: TestUser, { title = "My CV", file = undefined } = {}) {
  const formData = new FormData();
  formData.append("file", file ?? (await downloadSampleFile("cv.docx")));
  const { data: upload } = await user.api.postForm("/files", formData);
  const id = randomUUID();
  await user.api.post("/cvs", { id, title, fileKey: upload.fileKey });

  return waitFor(async () => {
    const { data: cv } = await user.api.get(`/cvs/${id}`);
    expect(cv.status).toBe("ready");
    return cv;
  });
}
