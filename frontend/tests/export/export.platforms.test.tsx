import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { anonymousApi, pressControl } from "../support";
import {
  arrangeCv,
  cancelDirectoryPicker,
  openExport,
  pickDirectory,
  sharePdf,
  waitForSavedFile,
} from "./support";

it("acceptance 7: downloads the PDF of a saved CV for an expired user", async () => {
  const { user, route } = await arrangeCv();
  await anonymousApi.post("/dev/test-login", { email: user.email, tier: "pro", status: "expired" });
  const directory = pickDirectory();
  await openExport({ user, route });

  await pressControl("Download PDF");

  expect(await screen.findByText("Saved as Maya Lindqvist - CV.pdf")).toBeOnTheScreen();
  const { name, content } = await waitForSavedFile(directory);
  expect((await user.api.get("/entitlements/current")).data.status).toBe("expired");
  expect(name).toBe("Maya Lindqvist - CV.pdf");
  expect(content.toString()).toContain("Cut checkout latency by 38%");
});

it("leaves the page margins to CSS on Android only", async () => {
  await openExport(await arrangeCv());

  const { printOptions } = await sharePdf();

  expect(printOptions.margins).toEqual({ top: 48, right: 52, bottom: 48, left: 52 });
  expect(printOptions.html.includes("@page")).toBe(Platform.OS === "android");
});

it("shows no message when the picker is cancelled", async () => {
  cancelDirectoryPicker();
  await openExport(await arrangeCv());

  await pressControl("Download PDF");

  // Sharing is enabled again once the download has ended.
  await sharePdf();
  expect(screen.queryByText(/Saved as|couldn't/)).toBeNull();
});
