import { rm } from "node:fs/promises";

export default async function stopServer() {
  await globalThis.temporaryServer.stop();
  await rm(process.env.TEST_FILE_DIRECTORY, { recursive: true });
}
