import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { waitFor } from "@testing-library/react-native";
import { create } from "axios";

/** Returns a client for arranging and checking server state. It ignores the device's network. */
function createServerClient(headers = {}) {
  const client = create({
    baseURL: process.env.TEST_API_URL,
    adapter: "http",
    proxy: false,
    headers,
  });
  // An AxiosError has circular references, which Jest cannot report from a worker.
  client.interceptors.response.use(null, ({ config, message, response }) => {
    throw new Error(`${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`);
  });
  return client;
}

export const anonymousApi = createServerClient();

export function createTestEmail() {
  return `user-${randomUUID()}@example.com`;
}

/** Creates an account with a session. `user.api` calls the server as that account. */
export async function createTestUser({
  email = createTestEmail(),
  tier = "pro",
  status = "trial",
  hasAiConsent = true,
} = {}) {
  const { data: login } = await anonymousApi.post("/dev/test-login", { email, tier, status });
  const { accessToken, refreshToken } = login;
  const api = createServerClient({ Authorization: `Bearer ${accessToken}` });
  await api.patch("/me", { hasAiConsent });
  return { id: login.user.id, email, accessToken, refreshToken, api };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export async function waitForServerState(user: TestUser, url: string, expectedFields) {
  await waitFor(async () => {
    const response = await user.api.get(url);
    expect(response.data).toMatchObject(expectedFields);
  });
}

/** Sets this month's counters, such as `{ coverLetters: 3 }`. */
export async function setUsage(user: TestUser, counts: Record<string, number>) {
  await user.api.post("/dev/usage", counts);
}

/** Returns `{ used, limit }` for `counter`. */
export async function fetchUsage(user: TestUser, counter: string) {
  const { data: usage } = await user.api.get("/usage");
  return usage.counters[counter];
}

/** Returns `{ token, code }` from the latest login e-mail to `email`. */
export async function fetchLoginEmail(email: string) {
  const response = await anonymousApi.get("/dev/outbox", { params: { email } });
  return response.data;
}

/** Writes `content` to a temporary file, and returns it as a native picker or recorder would. */
export async function createDeviceFile(name: string, content: string | Uint8Array) {
  const filePath = path.join(process.env.TEST_FILE_DIRECTORY, randomUUID() + path.extname(name));
  await writeFile(filePath, content);
  return { uri: pathToFileURL(filePath).href, name, size: Buffer.byteLength(content) };
}

export async function downloadSampleFile(
  name: "cv.docx" | "cv.pdf" | "weak-cv.docx" | "scanned.pdf" | "answer.m4a",
) {
  const response = await anonymousApi.get(`/dev/samples/${name}`, { responseType: "arraybuffer" });
  return createDeviceFile(name, response.data);
}
