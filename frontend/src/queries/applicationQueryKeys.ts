import { PERSISTED } from "@/queries/persistence";

export const applicationQueryKeys = {
  /** Holds the server's state only. Pending edits are applied when it is read. */
  list: () => [PERSISTED, "applications", "list"] as const,
};
