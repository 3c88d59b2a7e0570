import { apiClient } from "@/api/client";
import type { Schemas } from "@/api/types";

export type MatchResult = Schemas["MatchResult"];
export type MatchRequest = Schemas["CreateMatchRequest"];

export async function fetchMatch(matchId: string): Promise<MatchResult> {
  const response = await apiClient.get<MatchResult>(`/matches/${matchId}`);
  return response.data;
}

export async function createMatch(request: MatchRequest): Promise<MatchResult> {
  const response = await apiClient.post<MatchResult>("/matches", request);
  return response.data;
}
