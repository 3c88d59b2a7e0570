import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import {
  blockSockets,
  createDeviceFile,
  createTestUser,
  downloadSampleFile,
  dropNextResponse,
  failNextRequest,
  fetchUsage,
  getRequests,
  interceptNextRequest,
  pressControl,
  renderApp,
  setOnline,
  setUsage,
} from "../support";
import { findPriorities, findScore } from "./support";

async function pickFile(file, buttonLabel = "Upload your first CV") {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [file] });
  await pressControl(buttonLabel);
}

let user;

beforeEach(async () => {
  user = await createTestUser({ tier: "pro", status: "trial" });
  await renderApp({ user });
});

it("acceptance 1: shows the empty state and the upload button to a new account", async () => {
  expect(await screen.findByRole("button", { name: "Upload your first CV" })).toBeEnabled();
  expect(screen.getByText("Will your CV pass automated screening?")).toBeOnTheScreen();
});

it("acceptance 2: scores an uploaded DOCX and counts one ATS score", async () => {
  await pickFile(await downloadSampleFile("cv.docx"));

  for (const name of ["ATS score", "Formatting", "Keywords", "Spelling", "Impact"]) {
    expect((await findScore(name)).text).toMatch(/^(100|\d{1,2}) out of 100, grade [A-DF]$/);
  }
  expect(await findPriorities()).toMatch(/^(High ?)*(Medium ?)*(Low ?)*$/);
  expect(await fetchUsage(user, "atsScores")).toEqual({ used: 1, limit: 40 });
});

it("acceptance 3: explains a scanned PDF and counts nothing", async () => {
  await pickFile(await downloadSampleFile("scanned.pdf"));

  expect(
    await screen.findByText("We couldn't read text in this file – upload a text-based PDF or DOCX"),
  ).toBeOnTheScreen();
  expect(await fetchUsage(user, "atsScores")).toEqual({ used: 0, limit: 40 });
});

it("refuses a file over 5 MB without sending it", async () => {
  await pickFile(await createDeviceFile("cv.pdf", new Uint8Array(5 * 1024 * 1024 + 1)));

  expect(await screen.findByText(/This file is over 5 MB/)).toBeOnTheScreen();
  expect(getRequests("POST /files")).toEqual([]);
});

it("scores another file after a refused one", async () => {
  await pickFile(await createDeviceFile("notes.pdf", "Plain text"));
  await screen.findByText(/This file isn't a PDF or DOCX/);

  await pickFile(await downloadSampleFile("cv.pdf"), "Choose another file");

  expect(await screen.findByText("What to fix")).toBeOnTheScreen();
});

it("names the CV after a non-ASCII file name", async () => {
  await pickFile({ ...(await downloadSampleFile("cv.docx")), name: "履歴書 Müller.docx" });

  expect(await screen.findByRole("header", { name: "履歴書 Müller" })).toBeOnTheScreen();
});

it("shows the transferred share of the file as the first third of the progress", async () => {
  interceptNextRequest("POST /files", (config) => {
    config.onUploadProgress({ progress: 0.6 });
    return new Promise(() => {});
  });

  await pickFile(await downloadSampleFile("cv.docx"));

  expect(await screen.findByText("20%")).toBeOnTheScreen();
});

it("finishes by polling when the socket is unavailable", async () => {
  blockSockets();
  interceptNextRequest(/^GET \/cvs\/[^/]+$/, async (_config, send) => {
    const response = await send();
    return { ...response, data: { ...JSON.parse(response.data), status: "parsing" } };
  });

  await pickFile(await downloadSampleFile("cv.docx"));

  expect(await screen.findByText("What to fix")).toBeOnTheScreen();
});

it("uploads the same file on Retry after a timeout", async () => {
  failNextRequest("POST /files", "timeout");
  await pickFile(await downloadSampleFile("cv.docx"));

  await pressControl("Retry");

  expect(await screen.findByText("What to fix")).toBeOnTheScreen();
});

it("counts one ATS score when Retry follows a lost response", async () => {
  dropNextResponse("POST /cvs");
  await pickFile(await downloadSampleFile("cv.docx"));

  await pressControl("Retry");

  await screen.findByText("What to fix");
  expect(await fetchUsage(user, "atsScores")).toEqual({ used: 1, limit: 40 });
});

it("offers the plans when the month's ATS scores are used up", async () => {
  await setUsage(user, { atsScores: 40 });

  await pickFile(await downloadSampleFile("cv.docx"));

  expect(await screen.findByRole("button", { name: "See plans" })).toBeOnTheScreen();
});

it("disables the upload button while offline", async () => {
  await screen.findByRole("button", { name: "Upload your first CV" });

  await setOnline(false);

  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Upload your first CV" })).toBeDisabled(),
  );
});
