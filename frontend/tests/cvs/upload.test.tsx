import { timeoutManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";

import {
  blockSockets,
  countOpenSockets,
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
import { pickFile } from "./support";

let user;

beforeEach(async () => {
  user = await createTestUser({ tier: "pro", status: "trial" });
  await renderApp({ user });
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

describe("processing", () => {
  let intervalSpy;

  // The server receives the CV only after the app has read the status "parsing".
  beforeEach(() => {
    intervalSpy = jest.spyOn(timeoutManager, "setInterval");
    interceptNextRequest("POST /cvs", async (config, sendCreation) => {
      const { id } = JSON.parse(config.data);
      const response = { status: 200, data: { id, status: "parsing" }, config };
      interceptNextRequest(`GET /cvs/${id}`, () => sendCreation().then(() => response));
      return response;
    });
  });

  afterEach(() => intervalSpy.mockRestore());

  it("finishes on a WebSocket event, without polling", async () => {
    intervalSpy.mockReturnValue(0);
    await waitFor(() => expect(countOpenSockets()).toBe(1));

    await pickFile(await downloadSampleFile("cv.docx"));

    expect(await screen.findByText("What to fix")).toBeOnTheScreen();
  });

  it("finishes by polling when the socket is unavailable", async () => {
    intervalSpy.mockImplementation((callback) => setInterval(callback, 50));
    blockSockets();

    await pickFile(await downloadSampleFile("cv.docx"));

    expect(await screen.findByText("What to fix")).toBeOnTheScreen();
  });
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
