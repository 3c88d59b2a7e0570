import { fetchAllPages } from "@/api/pagination";
import type { Schemas } from "@/api/types";

type Role = Schemas["Role"];

export function fetchRoles(language: string): Promise<Role[]> {
  return fetchAllPages<Role>("/roles", { language });
}
