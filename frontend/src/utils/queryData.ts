import { hasErrorCode } from "@/api/errors";

/** Returns the data of `query`, unless the server has reported that its resource was deleted. */
export function getExistingData<Data>(query: {
  data: Data | undefined;
  error: unknown;
}): Data | undefined {
  return hasErrorCode(query.error, "not_found") ? undefined : query.data;
}
