import { Stack } from "expo-router";

/** The stack of every route group. `Screen` draws the header. */
export function HeaderlessStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
