import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

const BACKEND_DIRECTORY = path.join(__dirname, "../../backend");

export interface TemporaryServer {
  apiUrl: string;
  /** Stops the processes, removes their data, and prints their log if it has an exception. */
  stop(): Promise<void>;
}

/**
 * Starts the API and a worker on a new database, for screen tests and screenshots. If TEST_API_URL
 * is set, they use that running dev server instead.
 */
export async function startTemporaryServer(): Promise<TemporaryServer> {
  if (process.env.TEST_API_URL) {
    return { apiUrl: process.env.TEST_API_URL, stop: () => Promise.resolve() };
  }
  const python = path.join(BACKEND_DIRECTORY, ".venv/bin/python");
  const server = spawn(python, ["-m", "dev.temporary_server"], {
    cwd: BACKEND_DIRECTORY,
    env: { LOG_LEVEL: "ERROR", ...process.env },
  });
  const exited = once(server, "exit");
  const log = text(server.stderr);

  async function stop(): Promise<void> {
    server.stdin.end();
    await exited;
    if ((await log).includes("Traceback")) {
      console.error(await log);
    }
  }

  const [firstLine] = await Promise.race([once(createInterface(server.stdout), "line"), exited]);
  if (typeof firstLine !== "string") {
    throw new Error(`dev.temporary_server failed to start:\n${await log}`);
  }
  const { apiUrl } = JSON.parse(firstLine) as Pick<TemporaryServer, "apiUrl">;
  return { apiUrl, stop };
}
