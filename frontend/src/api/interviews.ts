import { AI_TIMEOUT_MS, apiClient, deleteResource } from "@/api/client";
import { createFileFormData } from "@/api/formData";
import { fetchPage, type Page } from "@/api/pagination";
import type { Schemas } from "@/api/types";

export type Interview = Schemas["InterviewSession"];
export type InterviewSummary = Schemas["InterviewSummary"];
export type InterviewQuestion = Schemas["InterviewQuestion"];
export type InterviewAnswer = Schemas["InterviewAnswer"];
export type InterviewProgress = Schemas["InterviewProgress"];
export type InterviewProgressPoint = Schemas["InterviewProgressPoint"];
export type StartInterviewRequest = Schemas["StartInterviewRequest"];

interface AnswerUpload {
  id: string;
  index: number;
  uri: string;
}

export interface AnswerSubmission {
  index: number;
  transcript?: string;
}

export function fetchInterviewSummaries(next: string | null): Promise<Page<InterviewSummary>> {
  return fetchPage("/interview-summaries", {}, next);
}

export async function fetchInterviewProgress(): Promise<InterviewProgress> {
  const response = await apiClient.get<InterviewProgress>("/interview-progress");
  return response.data;
}

export async function fetchInterview(id: string): Promise<Interview> {
  const response = await apiClient.get<Interview>(`/interviews/${id}`);
  return response.data;
}

export async function startInterview(request: StartInterviewRequest): Promise<Interview> {
  const response = await apiClient.post<Interview>("/interviews", request, {
    timeout: AI_TIMEOUT_MS,
  });
  return response.data;
}

export async function endInterview(id: string): Promise<Interview> {
  const response = await apiClient.post<Interview>(`/interviews/${id}/end`);
  return response.data;
}

export function deleteInterview(id: string): Promise<void> {
  return deleteResource(`/interviews/${id}`);
}

export async function uploadAnswer(
  interviewId: string,
  { id, index, uri }: AnswerUpload,
): Promise<InterviewAnswer> {
  const formData = createFileFormData("audio", { uri, name: "answer.m4a", type: "audio/mp4" });
  formData.append("id", id);
  formData.append("index", String(index));
  const response = await apiClient.postForm<InterviewAnswer>(
    `/interviews/${interviewId}/answers`,
    formData,
    { timeout: AI_TIMEOUT_MS },
  );
  return response.data;
}

export async function submitAnswer(
  interviewId: string,
  { index, transcript }: AnswerSubmission,
): Promise<Interview> {
  const response = await apiClient.post<Interview>(
    `/interviews/${interviewId}/answers/${index}/submit`,
    { transcript },
    { timeout: AI_TIMEOUT_MS },
  );
  return response.data;
}

export async function fetchAnswerAudio(audioKey: string): Promise<Uint8Array> {
  const response = await apiClient.get<ArrayBuffer>(`/files/${audioKey}`, {
    responseType: "arraybuffer",
    timeout: AI_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
