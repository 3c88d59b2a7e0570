import { apiClient } from "@/api/client";
import type { Schemas } from "@/api/types";

export type User = Schemas["User"];
export type UserChanges = Schemas["PatchedUpdateUserRequest"];

export async function fetchUser(): Promise<User> {
  const response = await apiClient.get<User>("/me");
  return response.data;
}

export async function updateUser(changes: UserChanges): Promise<User> {
  const response = await apiClient.patch<User>("/me", changes);
  return response.data;
}
