import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 720;

/** Returns true on a small phone, such as an iPhone SE, where a full layout overflows. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
