import { useRoute } from "expo-router";

/** Unlike `useLocalSearchParams`, does not decode values twice, which corrupts a URL with `%20`. */
export function useRouteParams<Params extends object>(): Params {
  return (useRoute().params ?? {}) as Params;
}
