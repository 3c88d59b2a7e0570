import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createCv, createTestUser, pressControl, renderApp } from "../support";

/** Makes the next directory picker return a new, empty directory. */
export function pickDirectory() {
  const directory = new Directory(Paths.document, randomUUID());
  directory.create();
  jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(directory);
  return directory;
}

export function cancelDirectoryPicker() {
  const code = Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";
  const error = Object.assign(new Error("The picker was cancelled"), { code });
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);
}

async function readFile(uri: string) {
  const file = new File(uri);
  return { name: file.name, content: Buffer.from(await file.bytes()) };
}

export async function waitForSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  return { ...(await readFile(uri)), mimeType };
}

export async function waitForSavedFile(directory: Directory) {
  await waitFor(() => expect(directory.list()).toHaveLength(1));
  return readFile(directory.list()[0].uri);
}

export async function arrangeCv() {
  const user = await createTestUser();
  const cv = await createCv(user);
  return { user, cv, route: `/cv/${cv.id}/export` };
}

export async function openExport({ user, route }) {
  await renderApp({ user, route });
  await screen.findByRole("radio", { name: "Classic" });
}

export async function sharePdf() {
  await pressControl("Share PDF");
  const file = await waitForSharedFile();
  return { ...file, printOptions: jest.mocked(printToFileAsync).mock.lastCall[0] };
}
