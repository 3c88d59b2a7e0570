import { mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { startTemporaryServer } from "../../dev/temporaryServer";

/** Starts the one server that all screen tests share. Each test isolates itself with a new user. */
export default async function startServer() {
  globalThis.temporaryServer = await startTemporaryServer();
  process.env.TEST_API_URL = globalThis.temporaryServer.apiUrl;
  process.env.TEST_FILE_DIRECTORY = await mkdtemp(path.join(tmpdir(), "hirelight-tests-"));
}
