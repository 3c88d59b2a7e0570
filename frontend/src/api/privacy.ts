import type { AxiosResponseHeaders } from "axios";

import { apiClient } from "@/api/client";

/** The archive includes every uploaded CV and recording. */
const DATA_EXPORT_TIMEOUT_MS = 300_000;

/** An error body is JSON, also when the request asks for bytes. */
function decodeErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  return headers.hasContentType(/json/) ? JSON.parse(new TextDecoder().decode(body)) : body;
}

export async function fetchDataExport(): Promise<Uint8Array> {
  const response = await apiClient.get<ArrayBuffer>("/me/export", {
    responseType: "arraybuffer",
    timeout: DATA_EXPORT_TIMEOUT_MS,
    transformResponse: decodeErrorBody,
  });
  return new Uint8Array(response.data);
}

export async function deleteUser(): Promise<void> {
  await apiClient.delete("/me");
}
