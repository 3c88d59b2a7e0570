import { AI_TIMEOUT_MS, apiClient } from "@/api/client";
import { ApiError } from "@/api/errors";
import { createFileFormData, type LocalFile } from "@/api/formData";
import type { Schemas } from "@/api/types";
import { MAX_UPLOAD_BYTES } from "@/constants/cvs";

export interface CvFile extends LocalFile {
  /** In bytes; undefined when the document provider reports none. */
  size: number | undefined;
}

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Uploads `file` and returns its file key. */
export async function uploadCvFile(
  file: CvFile,
  { signal, onProgress }: UploadOptions,
): Promise<string> {
  if (file.size !== undefined && file.size > MAX_UPLOAD_BYTES) {
    const message = `size=${file.size} exceeds MAX_UPLOAD_BYTES=${MAX_UPLOAD_BYTES}`;
    throw new ApiError({ code: "file_too_large", message, status: 413 });
  }
  const formData = createFileFormData("file", file);
  const response = await apiClient.postForm<Schemas["StoredFile"]>("/files", formData, {
    signal,
    timeout: AI_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
  return response.data.fileKey;
}
