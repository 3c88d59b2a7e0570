import { File } from "expo-file-system";

import type { Authorization } from "@/api/authorization";
import { apiClient } from "@/api/client";
import { ApiError } from "@/api/errors";
import { fetchUser } from "@/api/users";

/** `downloadFileAsync` reports an HTTP status only in its error message. */
const STATUS_PATTERN = /status:? (\d{3})/;

function convertDownloadError(error: Error): Error {
  const status = Number(STATUS_PATTERN.exec(error.message)?.[1]);
  if (!status) return error;
  const code = status === 429 ? "rate_limited" : "server_error";
  return new ApiError({ code, status, message: error.message });
}

/** Streams the archive to `destination`, because it can be too large for memory. */
export async function downloadDataExport(
  destination: File,
  authorization: Authorization,
): Promise<void> {
  // The download bypasses `apiClient`, so this request refreshes an expired access token.
  await fetchUser();
  const url = apiClient.getUri({ url: "/me/export" });
  const headers = { Authorization: `Bearer ${authorization.getAccessToken()}` };
  await File.downloadFileAsync(url, destination, { headers }).catch((error: Error) => {
    throw convertDownloadError(error);
  });
}

export async function deleteUser(): Promise<void> {
  await apiClient.delete("/me");
}
